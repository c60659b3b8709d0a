// Package apiclient calls a running server as the app does, for development tools.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"

	"dogear/server/internal/apitypes"
)

// Client acts as the user whose session Token is.
type Client struct {
	BaseURL string
	Token   string
}

// StatusError is a reply with a status of 400 or above.
type StatusError struct {
	Status int
	Body   string
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d: %s", e.Status, e.Body)
}

// Call sends body as JSON and decodes the reply into reply. Either may be nil.
func (c Client) Call(ctx context.Context, method, path string, body, reply any) error {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return err
		}
	}
	return c.sendRequest(ctx, method, path, "application/json", encoded.Bytes(), reply)
}

// UploadPhoto returns the key of the uploaded photo.
func (c Client) UploadPhoto(ctx context.Context, photo []byte) (string, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	if err != nil {
		return "", err
	}
	if _, err := part.Write(photo); err != nil {
		return "", err
	}
	if err := form.Close(); err != nil {
		return "", err
	}
	var upload apitypes.Upload
	err = c.sendRequest(ctx, http.MethodPost, "/media", form.FormDataContentType(), body.Bytes(), &upload)
	return upload.Key, err
}

func (c Client) sendRequest(ctx context.Context, method, path, contentType string, body []byte, reply any) error {
	content, err := c.Send(ctx, method, path, contentType, body)
	if err != nil || reply == nil {
		return err
	}
	return json.Unmarshal(content, reply)
}

// Send returns the undecoded body of the reply.
func (c Client) Send(ctx context.Context, method, path, contentType string, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+c.Token)
	request.Header.Set("Content-Type", contentType)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()

	content, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusBadRequest {
		return nil, fmt.Errorf("%s %s: %w", method, path, &StatusError{response.StatusCode, string(content)})
	}
	return content, err
}

// HasStatus reports whether err is a reply with status.
func HasStatus(err error, status int) bool {
	statusError, isReply := errors.AsType[*StatusError](err)
	return isReply && statusError.Status == status
}
