package testenv

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestALoggedSecretIsFound(t *testing.T) {
	for _, secret := range []string{"bookshelf42", "See you at \"Hayden\"\nat 5", "eyJhbGci"} {
		secrets, logs := &secretRecorder{}, &Logs{}
		secrets.record(secret)

		slog.New(slog.NewTextHandler(logs, nil)).Warn("job failed", "error", "cannot store "+secret)

		assert.Contains(t, secrets.findLeaks(logs.String()), secret)
	}
}

func TestPasswordsAndRefusedMessagesAreRecordedAsSecrets(t *testing.T) {
	env := Start(t)
	maya := env.CreateStudent("Maya")

	maya.Post("/auth/login", Object{"email": maya.Email, "password": "a-wrong-password"})
	maya.OpenSocket().Send(maya.ID, Object{"body": "A refused message"})

	assert.Subset(t, env.secrets.values, []string{"a-wrong-password", "A refused message"})
}
