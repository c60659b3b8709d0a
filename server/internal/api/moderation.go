package api

import "context"

func (h *handlers) ListBlocks(ctx context.Context, request ListBlocksRequestObject) (ListBlocksResponseObject, error) {
	page, err := h.Moderation.ListBlocks(ctx, getSession(ctx).UserID, request.Params.Cursor)
	return ListBlocks200JSONResponse(page), err
}

func (h *handlers) BlockUser(ctx context.Context, request BlockUserRequestObject) (BlockUserResponseObject, error) {
	return BlockUser204Response{}, h.Moderation.BlockUser(ctx, getSession(ctx).UserID, request.Body.UserID)
}

func (h *handlers) UnblockUser(ctx context.Context, request UnblockUserRequestObject) (UnblockUserResponseObject, error) {
	return UnblockUser204Response{}, h.Moderation.UnblockUser(ctx, getSession(ctx).UserID, request.UserID)
}

func (h *handlers) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	return CreateReport204Response{}, h.Moderation.CreateReport(ctx, getSession(ctx).UserID, *request.Body)
}
