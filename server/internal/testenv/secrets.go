package testenv

import (
	"encoding/json"
	"slices"
	"strconv"
	"strings"
	"sync"

	"github.com/stretchr/testify/assert"
)

// minSecretLength excludes values such as "Hi" or "1", which any log holds by chance.
const minSecretLength = 5

// secretFields are the fields of a request body or socket frame whose values must not be logged.
var secretFields = []string{"password", "token", "email", "deviceToken", "body", "meetupSpot"}

// secretMarkers start the Base64 of every JWT header and the query of every e-mailed link.
var secretMarkers = []string{"eyJhbGci", "token="}

// secretRecorder collects the private values that one test sends to the server.
type secretRecorder struct {
	mutex  sync.Mutex
	values []string
}

func (r *secretRecorder) record(values ...string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.values = append(r.values, values...)
}

// recordJSON records the secretFields of encoded, and ignores input that is not a JSON object.
func (r *secretRecorder) recordJSON(encoded []byte) {
	var object Object
	_ = json.Unmarshal(encoded, &object)
	for _, field := range secretFields {
		if value, isString := object[field].(string); isString {
			r.record(value)
		}
	}
}

// findLeaks returns the recorded values that logs holds, either as they are or escaped by slog.
func (r *secretRecorder) findLeaks(logs string) []string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.DeleteFunc(slices.Concat(secretMarkers, r.values), func(value string) bool {
		value = strings.TrimSpace(value)
		quoted := strconv.Quote(value)
		isLogged := strings.Contains(logs, value) || strings.Contains(logs, quoted[1:len(quoted)-1])
		return len(value) < minSecretLength || !isLogged
	})
}

// checkLogs runs after the servers stop, and makes every test a check that secrets stay out of the log.
func (e *Env) checkLogs() {
	var stored []string
	assert.NoError(e.t, e.DB.Raw(`
		SELECT body FROM messages WHERE kind <> 'system'
		UNION SELECT email FROM users WHERE email IS NOT NULL
		UNION SELECT device_token FROM push_devices`).Scan(&stored).Error)
	e.secrets.record(append(stored, Password)...)
	if e.Inbox != nil {
		for _, message := range e.Inbox.ListMessages() {
			e.secrets.record(message.To, GetLinkToken(message))
		}
	}

	logs := e.Logs.String()
	assert.Empty(e.t, e.secrets.findLeaks(logs), "the server log holds secrets")
	if e.t.Failed() {
		e.t.Logf("server log:\n%s", logs)
	}
}
