package api

import "context"

func (h *handlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	return SignUp202Response{}, h.Accounts.SignUp(ctx, *request.Body, getClientIP(ctx))
}

func (h *handlers) ActivateAccount(ctx context.Context, request ActivateAccountRequestObject) (ActivateAccountResponseObject, error) {
	email, err := h.Accounts.Activate(ctx, request.Body.Token)
	return ActivateAccount200JSONResponse{Email: email}, err
}

func (h *handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	session, err := h.Accounts.SignIn(ctx, *request.Body, getClientIP(ctx))
	return SignIn200JSONResponse(session), err
}

func (h *handlers) ResendLink(ctx context.Context, request ResendLinkRequestObject) (ResendLinkResponseObject, error) {
	return ResendLink202Response{}, h.Accounts.ResendLink(ctx, *request.Body, getClientIP(ctx))
}

func (h *handlers) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset202Response{}, h.Accounts.RequestPasswordReset(ctx, request.Body.Email, getClientIP(ctx))
}

func (h *handlers) ConfirmPasswordReset(ctx context.Context, request ConfirmPasswordResetRequestObject) (ConfirmPasswordResetResponseObject, error) {
	email, err := h.Accounts.ResetPassword(ctx, *request.Body)
	return ConfirmPasswordReset200JSONResponse{Email: email}, err
}

func (h *handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Accounts.SignOut(ctx, getSession(ctx).ID)
}
