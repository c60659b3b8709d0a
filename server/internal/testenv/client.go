package testenv

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
)

// largeBodyBytes is the size above which a body waits for 100 Continue. Otherwise the write of a
// refused body races the reply.
const largeBodyBytes = 1 << 20

// Object is a JSON request body.
type Object = map[string]any

// Client calls one instance and is safe for concurrent use. A 500, or a response that does not
// match openapi.yaml, fails the test.
type Client struct {
	BaseURL string
	Token   string

	t          *testing.T
	httpClient *http.Client
	secrets    *secretRecorder
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

func newClient(t *testing.T, baseURL string, secrets *secretRecorder) *Client {
	httpClient := &http.Client{Transport: &http.Transport{ExpectContinueTimeout: waitTimeout}, Timeout: 3 * waitTimeout}
	return &Client{BaseURL: baseURL, t: t, httpClient: httpClient, secrets: secrets}
}

// WithToken returns a client for the same instance with another session.
func (c *Client) WithToken(token string) *Client {
	copied := *c
	copied.Token = token
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, "", nil) }

// Put sends a PUT request without a body.
func (c *Client) Put(path string) Response { return c.Send(http.MethodPut, path, "", nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, "", nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.sendJSON(http.MethodPost, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	return c.sendJSON(http.MethodPatch, path, body)
}

func (c *Client) sendJSON(method, path string, body any) Response {
	encoded, err := json.Marshal(body)
	assert.NoError(c.t, err)
	c.secrets.recordJSON(encoded)
	return c.Send(method, path, "application/json", bytes.NewReader(encoded))
}

// Send sends a request with any body.
func (c *Client) Send(method, path, contentType string, body io.Reader) Response {
	response, err := c.exchange(method, path, contentType, body)
	assert.NoError(c.t, err, "%s %s", method, path)
	assert.NotEqual(c.t, http.StatusInternalServerError, response.Status, "%s %s", method, path)
	response.t = c.t
	return response
}

func (c *Client) exchange(method, path, contentType string, body io.Reader) (Response, error) {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, body)
	if err != nil {
		return Response{}, err
	}
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if request.ContentLength > largeBodyBytes {
		request.Header.Set("Expect", "100-continue")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	reply, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer reply.Body.Close()
	response := Response{Status: reply.StatusCode, Header: reply.Header}
	if response.Body, err = io.ReadAll(reply.Body); err != nil {
		return response, err
	}
	return response, validateResponse(request, response)
}

// RequireStatus ends the test unless the response has the status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireError ends the test unless the response is an error with the code.
func (r Response) RequireError(expected apitypes.ErrorCode) apitypes.Error {
	r.t.Helper()
	var body apitypes.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body), "status %d", r.Status)
	require.Equal(r.t, expected, body.Code, "status %d, body: %.500s", r.Status, r.Body)
	return body
}

// RequireFieldError ends the test unless field failed validation, and returns the field's text.
func (r Response) RequireFieldError(field string) string {
	r.t.Helper()
	fields := r.RequireError(apitypes.ErrorCodeValidationFailed).Fields
	require.NotNil(r.t, fields)
	require.Contains(r.t, *fields, field)
	return (*fields)[field]
}

// Decode ends the test unless the response is a success, and returns its JSON body.
func Decode[Body any](r Response) Body {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %.500s", r.Body)
	var body Body
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}
