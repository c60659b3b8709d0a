package testenv

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
)

// PostPhoto sends content to POST /media.
func (c *Client) PostPhoto(content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	assert.NoError(c.t, err)
	_, err = part.Write(content)
	assert.NoError(c.t, err)
	assert.NoError(c.t, form.Close())
	return c.Send(http.MethodPost, "/media", form.FormDataContentType(), &body)
}

// UploadPhoto uploads a small JPEG and returns its key.
func (c *Client) UploadPhoto() string {
	c.t.Helper()
	var content bytes.Buffer
	assert.NoError(c.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 30, 40)), nil))
	return Decode[apitypes.Upload](c.PostPhoto(content.Bytes())).Key
}
