package api

import (
	"context"

	"github.com/oapi-codegen/nullable"
)

func (h *handlers) GetBook(ctx context.Context, request GetBookRequestObject) (GetBookResponseObject, error) {
	book, err := h.Catalog.GetBook(ctx, getSession(ctx).UserID, request.ISBN)
	return GetBook200JSONResponse(book), err
}

func (h *handlers) SuggestCourses(ctx context.Context, request SuggestCoursesRequestObject) (SuggestCoursesResponseObject, error) {
	codes, err := h.Catalog.SuggestCourses(ctx, getSession(ctx).UserID, request.Params.Q)
	return SuggestCourses200JSONResponse{Items: codes, NextCursor: nullable.NewNullNullable[string]()}, err
}

func (h *handlers) ListCourseBooks(ctx context.Context, request ListCourseBooksRequestObject) (ListCourseBooksResponseObject, error) {
	books, err := h.Catalog.ListCourseBooks(ctx, getSession(ctx).UserID, request.Code)
	return ListCourseBooks200JSONResponse{Items: books, NextCursor: nullable.NewNullNullable[string]()}, err
}
