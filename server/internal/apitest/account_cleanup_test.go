package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/account"
	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func (f accountFixture) runCleanupAfter(dayCount int) {
	f.t.Helper()
	f.advanceClock(time.Duration(dayCount) * 24 * time.Hour)
	f.RunPeriodicJob(account.CleanupJob)
}

func TestATokenHashIsKeptFor30Days(t *testing.T) {
	f, _, token := startPasswordReset(t)

	f.runCleanupAfter(29)
	f.confirmReset(token, otherPassword).RequireError(apitypes.ErrorCodeTokenExpired)

	f.runCleanupAfter(2)
	f.confirmReset(token, otherPassword).RequireError(apitypes.ErrorCodeTokenInvalid)
}

func TestAnEndedSessionKeepsItsDeviceFor30Days(t *testing.T) {
	f := startAccounts(t)
	maya := f.CreateStudent("Maya")
	f.addDevice(maya, "device-of-maya")
	maya.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	f.runCleanupAfter(29)
	assert.Equal(t, 1, f.CountRows("push_devices"))

	f.runCleanupAfter(2)
	assert.Zero(t, f.CountRows("push_devices"))
}

func TestASessionIsDeleted30DaysAfterItExpires(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Maya")

	f.runCleanupAfter(180 + 29)
	assert.Equal(t, 1, f.CountRows("sessions"))

	f.runCleanupAfter(2)
	assert.Zero(t, f.CountRows("sessions"))
}

func TestAnUnactivatedAccountIsDeleted30DaysAfterItsLastMail(t *testing.T) {
	f := startAccounts(t)
	f.CreateStudent("Alex")
	f.signUp(mayaEmail, testenv.Password).RequireStatus(http.StatusAccepted)
	f.runCleanupAfter(20)
	f.resendByEmail(mayaEmail).RequireStatus(http.StatusAccepted)

	f.runCleanupAfter(29)
	assert.Equal(t, 2, f.CountRows("users"))

	f.runCleanupAfter(2)
	assert.Zero(t, f.CountRows("users WHERE email = ?", mayaEmail))
	assert.Equal(t, 1, f.CountRows("users"))
}
