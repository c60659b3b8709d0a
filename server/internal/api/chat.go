package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
)

func (h *handlers) ListConversations(ctx context.Context, request ListConversationsRequestObject) (ListConversationsResponseObject, error) {
	page, err := h.Chat.ListConversations(ctx, getSession(ctx).UserID, request.Params.Cursor)
	return ListConversations200JSONResponse(page), err
}

func (h *handlers) OpenConversation(ctx context.Context, request OpenConversationRequestObject) (OpenConversationResponseObject, error) {
	conversation, err := h.Chat.OpenConversation(ctx, getSession(ctx).UserID, request.Body.ListingID)
	return OpenConversation200JSONResponse(conversation), err
}

func (h *handlers) GetConversation(ctx context.Context, request GetConversationRequestObject) (GetConversationResponseObject, error) {
	conversation, err := h.Chat.GetConversation(ctx, getSession(ctx).UserID, request.ID)
	return GetConversation200JSONResponse(conversation), err
}

func (h *handlers) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	page, err := h.Chat.ListMessages(ctx, getSession(ctx).UserID, request.ID, request.Params.Cursor)
	return ListMessages200JSONResponse(page), err
}

func (h *handlers) MarkConversationRead(ctx context.Context, request MarkConversationReadRequestObject) (MarkConversationReadResponseObject, error) {
	return MarkConversationRead204Response{}, h.Chat.MarkRead(ctx, getSession(ctx).UserID, request.ID, request.Body.LastReadSequence)
}

func (h *handlers) RespondToMeetup(ctx context.Context, request RespondToMeetupRequestObject) (RespondToMeetupResponseObject, error) {
	message, err := h.Chat.RespondToMeetup(ctx, getSession(ctx).UserID, request.ID, request.Body.MeetupState)
	return RespondToMeetup200JSONResponse(message), err
}

func (h *handlers) GetInbox(ctx context.Context, _ GetInboxRequestObject) (GetInboxResponseObject, error) {
	inbox, err := h.Chat.GetInbox(ctx, getSession(ctx).UserID)
	return GetInbox200JSONResponse(inbox), err
}

func (h *handlers) RegisterDevice(ctx context.Context, request RegisterDeviceRequestObject) (RegisterDeviceResponseObject, error) {
	return RegisterDevice204Response{}, h.PushSender.Register(ctx, getSession(ctx), request.Body.DeviceToken, request.Body.Platform)
}

// openSocket serves GET /ws, which authenticates by subprotocol.
func (h *handlers) openSocket(c *gin.Context) {
	// The upgrade bypasses Gin's writer, so this status only reaches the request log.
	c.Status(http.StatusSwitchingProtocols)
	if err := h.Sockets.Accept(c.Writer, c.Request); err != nil {
		writeError(c, err)
	}
}
