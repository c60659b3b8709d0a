package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func TestAWrongPasswordAndAnUnknownAddressGetTheSameReply(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Maya")

	known := f.signIn(mayaEmail, otherPassword).RequireStatus(http.StatusUnauthorized)
	unknown := f.signIn(unknownEmail, otherPassword).RequireStatus(http.StatusUnauthorized)

	assert.Equal(t, known.Body, unknown.Body)
}

func TestOnlyTheRightPasswordRevealsAnUnactivatedAccount(t *testing.T) {
	f := startAccounts(t)
	f.signUp(mayaEmail, testenv.Password).RequireStatus(http.StatusAccepted)

	f.signIn(mayaEmail, otherPassword).RequireError(apitypes.ErrorCodeInvalidCredentials)
	f.signIn(mayaEmail, testenv.Password).RequireStatus(http.StatusForbidden).RequireError(apitypes.ErrorCodeAccountNotActivated)
}

func TestOnlyTheRightPasswordRevealsASuspension(t *testing.T) {
	f := startAccounts(t)
	f.SetUserStatus(f.CreateStudent("Maya"), apitypes.UserStatusSuspended)

	f.signIn(mayaEmail, otherPassword).RequireError(apitypes.ErrorCodeInvalidCredentials)
	f.signIn(mayaEmail, testenv.Password).RequireStatus(http.StatusForbidden).RequireError(apitypes.ErrorCodeAccountSuspended)
}

func TestAPasswordIsNeverTruncatedTo72Bytes(t *testing.T) {
	f := startAccounts(t)
	password := strings.Repeat("b4", 36)

	assert.Contains(t, f.signUp(mayaEmail, password+"x").RequireFieldError("password"), "72")
	f.activate(f.getMailedToken(f.signUp(mayaEmail, password))).RequireStatus(http.StatusOK)

	f.signIn(mayaEmail, password+"x").RequireError(apitypes.ErrorCodeInvalidCredentials)
	f.signIn(mayaEmail, password).RequireStatus(http.StatusOK)
}

func (f accountFixture) failSignIns(email string, attemptCount int) {
	f.t.Helper()
	for range attemptCount {
		f.signIn(email, otherPassword).RequireError(apitypes.ErrorCodeInvalidCredentials)
	}
}

func TestTenFailedSignInsLockAnAddressFor15Minutes(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Maya")
	f.failSignIns(mayaEmail, 10)

	f.signIn("maya+2@example.edu", testenv.Password).RequireError(apitypes.ErrorCodeRate)
	f.advanceClock(15 * time.Minute)
	f.signIn(mayaEmail, testenv.Password).RequireStatus(http.StatusOK)
}

func TestTheSignInLimitAppliesToAnUnknownAddress(t *testing.T) {
	f := startAccounts(t)
	f.failSignIns(unknownEmail, 1)

	f.Exec("UPDATE rate_limits SET hit_count = 10 WHERE key LIKE 'sign_in.email:%'")

	f.signIn(unknownEmail, otherPassword).RequireError(apitypes.ErrorCodeRate)
}

func TestASuccessfulSignInResetsTheFailureCount(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Maya")
	f.failSignIns(mayaEmail, 9)

	f.signIn(mayaEmail, testenv.Password).RequireStatus(http.StatusOK)

	f.failSignIns(mayaEmail, 9)
}

func TestSignInsAreLimitedPerIPAddress(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Maya")
	f.failSignIns(mayaEmail, 1)

	f.Exec("UPDATE rate_limits SET hit_count = 4999 WHERE key LIKE 'sign_in.ip:%'")

	f.signIn(mayaEmail, testenv.Password).RequireStatus(http.StatusOK)
	f.signIn(mayaEmail, testenv.Password).RequireError(apitypes.ErrorCodeRate)
}

func TestAnIPAddressPastItsLimitCannotLockAnAddress(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Maya")
	f.failSignIns(mayaEmail, 9)
	f.Exec("UPDATE rate_limits SET hit_count = 5000 WHERE key LIKE 'sign_in.ip:%'")

	f.signIn(mayaEmail, otherPassword).RequireError(apitypes.ErrorCodeRate)

	f.Exec("DELETE FROM rate_limits WHERE key LIKE 'sign_in.ip:%'")
	f.signIn(mayaEmail, testenv.Password).RequireStatus(http.StatusOK)
}

func TestASignInThatRacesAnAccountChangeLeavesNoLiveSession(t *testing.T) {
	for name, statement := range map[string]string{
		"reset":      "UPDATE users SET password_hash = 'another hash'",
		"suspension": "UPDATE users SET status = 'suspended'",
		"deletion":   "UPDATE users SET status = 'deleted', email = NULL, password_hash = NULL",
	} {
		t.Run(name, func(t *testing.T) {
			f := startAccounts(t)
			maya := f.CreateStudent("Maya")
			change := f.DB.Begin()
			defer change.Rollback()
			require.NoError(t, change.Exec(statement).Error)

			responses := make(chan testenv.Response, 1)
			go func() { responses <- f.signIn(mayaEmail, testenv.Password) }()
			testenv.WaitUntil(t, "the sign-in waits for the user's row", func() bool {
				return f.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
			})
			require.NoError(t, change.Commit().Error)

			assert.Contains(t, []int{http.StatusUnauthorized, http.StatusForbidden}, (<-responses).Status)
			assert.Zero(t, f.CountRows("sessions WHERE id <> ?", maya.SessionID))
		})
	}
}

func TestSignOutEndsOnlyTheCurrentSession(t *testing.T) {
	f := startAccounts(t)
	phone := f.CreateStudent("Maya")
	tablet := f.CreateSession(phone, f.Instance)

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(apitypes.ErrorCodeUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}
