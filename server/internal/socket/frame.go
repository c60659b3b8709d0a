package socket

import (
	"encoding/json"
	"unicode/utf8"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

// maxEchoedClientIDBytes keeps an error frame under maxFrameBytes, however its client ID is escaped.
const maxEchoedClientIDBytes = 1024

var errMalformedFrame = apperror.New(apitypes.ErrorCodeMalformedRequest, "The frame is not valid.")

// clientRequest is a decoded ClientEvent.
type clientRequest struct {
	isPing bool
	send   apitypes.MessageSendEvent
	// clientID lets the app match an error to its message. It is set for a malformed frame too.
	clientID *string
}

func parseFrame(frame []byte) (clientRequest, error) {
	var header struct {
		Type     string `json:"type"`
		ClientID string `json:"clientId"`
	}
	// After a type error Unmarshal still fills the other field.
	err := json.Unmarshal(frame, &header)
	var request clientRequest
	if header.ClientID != "" && len(header.ClientID) <= maxEchoedClientIDBytes {
		request.clientID = &header.ClientID
	}

	switch {
	case err != nil || !utf8.Valid(frame):
		return request, errMalformedFrame
	case header.Type == string(apitypes.PingEventTypePing):
		request.isPing = true
	case header.Type != string(apitypes.MessageSendEventTypeMessageSend) || json.Unmarshal(frame, &request.send) != nil:
		return request, errMalformedFrame
	}
	return request, nil
}
