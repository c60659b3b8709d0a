package apitest

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/mail"
	"dogear/server/internal/testenv"
)

func startPasswordReset(t *testing.T) (f accountFixture, maya *testenv.Student, token string) {
	t.Helper()
	f = startAccounts(t)
	maya = f.CreateStudent("Maya")
	return f, maya, f.getMailedToken(f.requestReset(mayaEmail))
}

func TestAResetReplacesThePassword(t *testing.T) {
	f, _, token := startPasswordReset(t)

	reply := testenv.Decode[apitypes.EmailAddress](f.confirmReset(token, otherPassword))

	assert.Equal(t, mayaEmail, reply.Email)
	f.signIn(mayaEmail, testenv.Password).RequireError(apitypes.ErrorCodeInvalidCredentials)
	f.signIn(mayaEmail, otherPassword).RequireStatus(http.StatusOK)
}

func TestAResetEndsEverySessionAndItsSocket(t *testing.T) {
	f, maya, token := startPasswordReset(t)
	alex, socket := f.CreateStudent("Alex"), maya.OpenSocket()

	f.confirmReset(token, otherPassword).RequireStatus(http.StatusOK)

	maya.Get("/me").RequireError(apitypes.ErrorCodeUnauthorized)
	assert.Equal(t, 4401, socket.WaitForClose())
	alex.Get("/me").RequireStatus(http.StatusOK)
}

func TestAResetUnregistersEveryDevice(t *testing.T) {
	f, maya, token := startPasswordReset(t)
	f.addDevice(maya, "device-of-maya")

	f.confirmReset(token, otherPassword).RequireStatus(http.StatusOK)

	assert.Zero(t, f.CountRows("push_devices"))
}

func TestAResetLinkWorksOnceUnderConcurrentUse(t *testing.T) {
	f, _, token := startPasswordReset(t)

	statuses := make([]int, 3)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = f.confirmReset(token, otherPassword).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusBadRequest, http.StatusBadRequest}, statuses)
}

func TestAResetInvalidatesEarlierResetLinks(t *testing.T) {
	f, _, earlierToken := startPasswordReset(t)
	f.advanceClock(time.Minute)

	f.confirmReset(f.getMailedToken(f.requestReset(mayaEmail)), otherPassword).RequireStatus(http.StatusOK)

	f.confirmReset(earlierToken, otherPassword).RequireError(apitypes.ErrorCodeTokenUsed)
}

func TestARefusedPasswordDoesNotUseUpTheResetLink(t *testing.T) {
	f, _, token := startPasswordReset(t)

	f.confirmReset(token, "xxMAYAxx1234").RequireFieldError("password")

	f.confirmReset(token, otherPassword).RequireStatus(http.StatusOK)
}

func TestAResetLinkExpiresAfterAnHour(t *testing.T) {
	f, _, token := startPasswordReset(t)

	f.advanceClock(time.Hour)

	f.confirmReset(token, otherPassword).RequireError(apitypes.ErrorCodeTokenExpired)
}

func TestAnExpiredResetLinksTokenRequestsANewResetLink(t *testing.T) {
	f, _, token := startPasswordReset(t)
	f.advanceClock(time.Hour)

	f.resendByToken(token).RequireStatus(http.StatusAccepted)

	assert.Len(t, f.flushMail(), 2)
	assert.Equal(t, mail.PasswordReset.Subject, f.getLastMail().Subject)
}

func TestAResetUnlocksSignIn(t *testing.T) {
	f, _, token := startPasswordReset(t)
	f.failSignIns(mayaEmail, 10)

	f.confirmReset(token, otherPassword).RequireStatus(http.StatusOK)

	f.signIn(mayaEmail, otherPassword).RequireStatus(http.StatusOK)
}

func TestAResetDoesNotLiftASuspension(t *testing.T) {
	f, maya, token := startPasswordReset(t)
	f.SetUserStatus(maya, apitypes.UserStatusSuspended)

	f.confirmReset(token, otherPassword).RequireStatus(http.StatusOK)

	f.signIn(mayaEmail, otherPassword).RequireError(apitypes.ErrorCodeAccountSuspended)
}
