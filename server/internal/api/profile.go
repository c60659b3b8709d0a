package api

import "context"

func (h *handlers) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	user, err := h.Accounts.GetProfile(ctx, getSession(ctx).UserID)
	return GetMe200JSONResponse(user), err
}

func (h *handlers) UpdateMe(ctx context.Context, request UpdateMeRequestObject) (UpdateMeResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getSession(ctx).UserID, *request.Body)
	return UpdateMe200JSONResponse(user), err
}

func (h *handlers) DeleteMe(ctx context.Context, _ DeleteMeRequestObject) (DeleteMeResponseObject, error) {
	return DeleteMe204Response{}, h.Accounts.DeleteAccount(ctx, getSession(ctx).UserID)
}
