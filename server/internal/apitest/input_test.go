package apitest

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func TestMalformedJSONIsRefused(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")

	for _, body := range []string{"", "{", "[]", "null", "{} {}", "{\"listingId\":\"\xff\"}", `{"listingId":"7"}`} {
		maya.Send(http.MethodPost, "/conversations", "application/json", strings.NewReader(body)).
			RequireError(apitypes.ErrorCodeMalformedRequest)
	}
}

func TestMalformedParametersAreRefused(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")

	for _, path := range []string{"/listings/7", "/listings?q=%00", "/listings?q=%ff", "/listings?maxPrice=x", "/books/%00"} {
		maya.Get(path).RequireError(apitypes.ErrorCodeMalformedRequest)
	}
}

func TestAFractionalNumberIsAFieldError(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")

	response := maya.Post("/listings", testenv.Object{
		"title": "Calculus", "courseCodes": []string{}, "condition": "good", "photoKeys": []string{}, "priceDollars": 39.99,
	})

	assert.Equal(t, "Use a whole number.", response.RequireFieldError("priceDollars"))
}

func TestAMissingOrNullRequiredFieldIsAFieldError(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")

	maya.Post("/listings", testenv.Object{}).RequireFieldError("priceDollars")
	maya.Post("/listings", testenv.Object{"priceDollars": nil}).RequireFieldError("priceDollars")
}

func TestANULCharacterIsAFieldError(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")

	fields := maya.Patch("/me", testenv.Object{"displayName": `\u0000`, "savedCourses": []string{"\\\x00"}}).
		RequireError(apitypes.ErrorCodeValidationFailed).Fields

	assert.Equal(t, &apitypes.FieldErrors{"savedCourses": "Remove the unsupported character."}, fields)
}

func TestAJSONBodyOver64KBIsRefused(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")
	body := `{"displayName":"` + strings.Repeat("a", 64<<10) + `"}`
	withLength, chunked := strings.NewReader(body), io.MultiReader(strings.NewReader(body))

	for _, reader := range []io.Reader{withLength, chunked} {
		maya.Send(http.MethodPatch, "/me", "application/json", reader).RequireError(apitypes.ErrorCodePayloadTooLarge)
	}
}

func TestAnUploadOver15MBIsRefusedByItsLength(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")

	maya.Send(http.MethodPost, "/media", "multipart/form-data; boundary=x", bytes.NewReader(make([]byte, 16<<20))).
		RequireError(apitypes.ErrorCodePhotoTooLarge)
}

func TestAnUnknownRouteIsNotFound(t *testing.T) {
	env := testenv.Start(t)

	env.Anonymous.Get("/unknown").RequireError(apitypes.ErrorCodeNotFound)
}
