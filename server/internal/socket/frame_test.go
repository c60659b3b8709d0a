package socket

import (
	"encoding/json"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/propertytest"
)

func FuzzParseFrame(f *testing.F) {
	for _, seed := range []string{
		`{"type":"ping"}`,
		`{"type":"message.send","clientId":"a","conversationId":"0193e4a1-7b1c-7000-8000-000000000001","body":"Hi"}`,
		`{"type":"message.send","clientId":"\u0000","kind":"meetup","meetupSpot":"Library","meetupAt":"2030-01-01T18:30:00-08:00"}`,
		`{"type":"message.send","clientId":"` + strings.Repeat("<", maxEchoedClientIDBytes*8) + `"}`,
		`{"type":7,"clientId":"a"}`, `null`, `[]`, "\xff", "",
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, frame []byte) {
		request, err := parseFrame(frame)

		assert.LessOrEqual(t, len(encodeFrame(apitypes.ErrorEvent{ClientID: request.clientID})), maxFrameBytes)
		if err != nil {
			require.ErrorIs(t, err, errMalformedFrame)
			return
		}
		assert.True(t, utf8.Valid(frame) && json.Valid(frame))
		assert.NotEqual(t, request.isPing, request.send.Type == apitypes.MessageSendEventTypeMessageSend)
	})
}

func TestParseFrameReadsBackAnySend(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		sent := apitypes.MessageSendEvent{
			Type:           apitypes.MessageSendEventTypeMessageSend,
			ClientID:       rapid.StringN(1, 64, -1).Draw(t, "clientID"),
			ConversationID: uuid.Max,
			Body:           new(rapid.String().Draw(t, "body")),
		}

		request, err := parseFrame(encodeFrame(sent))

		require.NoError(t, err)
		assert.Equal(t, clientRequest{send: sent, clientID: &sent.ClientID}, request)
	})
}
