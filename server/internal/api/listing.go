package api

import "context"

func (h *handlers) ListListings(ctx context.Context, request ListListingsRequestObject) (ListListingsResponseObject, error) {
	page, err := h.Listings.Browse(ctx, getSession(ctx).UserID, request.Params)
	return ListListings200JSONResponse(page), err
}

func (h *handlers) CreateListing(ctx context.Context, request CreateListingRequestObject) (CreateListingResponseObject, error) {
	listing, err := h.Listings.Create(ctx, getSession(ctx).UserID, *request.Body)
	return CreateListing201JSONResponse(listing), err
}

func (h *handlers) GetListing(ctx context.Context, request GetListingRequestObject) (GetListingResponseObject, error) {
	listing, err := h.Listings.Get(ctx, getSession(ctx).UserID, request.ID)
	return GetListing200JSONResponse(listing), err
}

func (h *handlers) UpdateListing(ctx context.Context, request UpdateListingRequestObject) (UpdateListingResponseObject, error) {
	listing, err := h.Listings.Update(ctx, getSession(ctx).UserID, request.ID, *request.Body)
	return UpdateListing200JSONResponse(listing), err
}

func (h *handlers) DeleteListing(ctx context.Context, request DeleteListingRequestObject) (DeleteListingResponseObject, error) {
	return DeleteListing204Response{}, h.Listings.Remove(ctx, getSession(ctx).UserID, request.ID)
}

func (h *handlers) ListMyListings(ctx context.Context, request ListMyListingsRequestObject) (ListMyListingsResponseObject, error) {
	page, err := h.Listings.ListOwn(ctx, getSession(ctx).UserID, request.Params.Cursor)
	return ListMyListings200JSONResponse(page), err
}

func (h *handlers) ListSavedListings(ctx context.Context, request ListSavedListingsRequestObject) (ListSavedListingsResponseObject, error) {
	page, err := h.Listings.ListSaved(ctx, getSession(ctx).UserID, request.Params.Cursor)
	return ListSavedListings200JSONResponse(page), err
}

func (h *handlers) SaveListing(ctx context.Context, request SaveListingRequestObject) (SaveListingResponseObject, error) {
	return SaveListing204Response{}, h.Listings.Save(ctx, getSession(ctx).UserID, request.ID)
}

func (h *handlers) UnsaveListing(ctx context.Context, request UnsaveListingRequestObject) (UnsaveListingResponseObject, error) {
	return UnsaveListing204Response{}, h.Listings.Unsave(ctx, getSession(ctx).UserID, request.ID)
}

func (h *handlers) GetSeller(ctx context.Context, request GetSellerRequestObject) (GetSellerResponseObject, error) {
	seller, err := h.Listings.GetSeller(ctx, getSession(ctx).UserID, request.ID)
	return GetSeller200JSONResponse(seller), err
}
