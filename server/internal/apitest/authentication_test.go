package apitest

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

var publicOperationIDs = []string{
	"getHealth", "getReadiness", "getCampusConfig", "getPhoto", "getThumbnail",
	"signUp", "activateAccount", "signIn", "resendLink", "requestPasswordReset", "confirmPasswordReset",
}

func requireCodeFromEveryPrivateOperation(t *testing.T, client *testenv.Client, expected apitypes.ErrorCode) {
	contract, err := testenv.LoadContract()
	require.NoError(t, err)
	for template, item := range contract.Paths.Map() {
		path := regexp.MustCompile(`\{\w+\}`).ReplaceAllString(template, uuid.NewString())
		for method, operation := range item.Operations() {
			if !slices.Contains(publicOperationIDs, operation.OperationID) {
				t.Log(operation.OperationID)
				client.Send(method, path, "", nil).RequireError(expected)
			}
		}
	}
}

func TestEveryOperationOutsideThePublicListNeedsASession(t *testing.T) {
	env := testenv.Start(t)

	requireCodeFromEveryPrivateOperation(t, env.Anonymous, apitypes.ErrorCodeUnauthorized)
}

func TestEveryPrivateOperationRefusesASuspendedUser(t *testing.T) {
	env := testenv.Start(t)
	maya := env.CreateStudent("Maya")

	env.SetUserStatus(maya, apitypes.UserStatusSuspended)

	requireCodeFromEveryPrivateOperation(t, maya.Client, apitypes.ErrorCodeAccountSuspended)
}

func TestAnEndedSessionIsRefused(t *testing.T) {
	env := testenv.Start(t)
	maya := env.CreateStudent("Maya")

	env.Exec("UPDATE sessions SET ended_at = now()")

	maya.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestAnExpiredSessionIsRefused(t *testing.T) {
	env := testenv.Start(t)
	maya := env.CreateStudent("Maya")

	env.Clock.Advance(365 * 24 * time.Hour)

	maya.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestATokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	env := testenv.Start(t)
	maya := env.CreateStudent("Maya")
	claims := jwt.RegisteredClaims{ID: maya.SessionID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(strings.Repeat("x", 32)))
	require.NoError(t, err)

	maya.WithToken(token).Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestAuthenticationTakesOneStatementOnAnyInstance(t *testing.T) {
	env := testenv.Start(t)
	maya := env.CreateSession(env.CreateStudent("Maya"), env.StartInstance())

	statementCount := env.CountStatements(func() {
		maya.Get("/listings/invalid").RequireError(apitypes.ErrorCodeMalformedRequest)
	})

	assert.Equal(t, 1, statementCount)
}
