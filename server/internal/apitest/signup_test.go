package apitest

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/mail"
	"dogear/server/internal/testenv"
)

func TestAStudentSignsUpActivatesAndSignsIn(t *testing.T) {
	f := startAccounts(t)
	token := f.getMailedToken(f.signUp(mayaEmail, testenv.Password).RequireStatus(http.StatusAccepted))

	activated := testenv.Decode[apitypes.EmailAddress](f.activate(token))
	session := testenv.Decode[apitypes.Session](f.signIn(activated.Email, testenv.Password))

	assert.Equal(t, []string{f.BaseURL + "/activate?token=" + token}, f.getLastMail().Links)
	assert.Equal(t, mayaEmail, session.User.Email)
	assert.Equal(t, session.User, testenv.Decode[apitypes.User](f.Anonymous.WithToken(session.Token).Get("/me")))
}

func TestSignUpOnAnotherDomainIsRefusedWithoutMail(t *testing.T) {
	f := startAccounts(t)

	for _, email := range []string{"a@notexample.edu", "a@example.edu.test", "a@mail.example.edu", "a@example.edu\r\nBcc: b@example.edu"} {
		assert.Equal(t, "Use your university e-mail", f.signUp(email, testenv.Password).RequireFieldError("email"))
	}

	assert.Empty(t, f.flushMail())
}

func TestSignUpReportsEveryInvalidField(t *testing.T) {
	f := startAccounts(t)

	response := f.Anonymous.Post("/auth/signup", testenv.Object{"email": "maya", "displayName": "M", "password": "short1"})

	assert.Len(t, *response.RequireError(apitypes.ErrorCodeValidationFailed).Fields, 3)
}

func TestSignUpRefusesAPasswordWithTheLocalPart(t *testing.T) {
	f := startAccounts(t)

	assert.Contains(t, f.signUp(mayaEmail, "xxMAYAxx1234").RequireFieldError("password"), "e-mail name")
}

func TestAnotherCaseOrATagNamesTheSameAccount(t *testing.T) {
	f := startAccounts(t)
	maya := f.CreateStudent("Maya")

	for _, email := range []string{" Maya@EXAMPLE.edu ", "maya+2@example.edu"} {
		f.signUp(email, otherPassword).RequireStatus(http.StatusAccepted)
		assert.Equal(t, maya.ID, testenv.Decode[apitypes.Session](f.signIn(email, testenv.Password)).User.ID)
	}

	assert.Equal(t, 1, f.CountRows("users"))
}

func TestASecondSignUpWithAnotherPasswordLeavesNeitherValid(t *testing.T) {
	f := startAccounts(t)
	activationToken := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))

	f.signUp(mayaEmail, otherPassword).RequireStatus(http.StatusAccepted)

	f.activate(activationToken).RequireError(apitypes.ErrorCodeTokenExpired)
	f.signIn(mayaEmail, testenv.Password).RequireError(apitypes.ErrorCodeInvalidCredentials)
	f.signIn(mayaEmail, otherPassword).RequireError(apitypes.ErrorCodeInvalidCredentials)
}

func TestASecondSignUpMailsASetPasswordLinkThatActivates(t *testing.T) {
	f := startAccounts(t)
	f.getMailedToken(f.signUp(mayaEmail, testenv.Password))
	token := f.getMailedToken(f.signUp(mayaEmail, otherPassword))

	f.confirmReset(token, "the-third-shelf-3").RequireStatus(http.StatusOK)

	assert.Equal(t, mail.SetPassword.Subject, f.getLastMail().Subject)
	f.signIn(mayaEmail, "the-third-shelf-3").RequireStatus(http.StatusOK)
}

func TestASignUpPastTheMailLimitStillInvalidatesAStrangersPassword(t *testing.T) {
	f := startAccounts(t)
	strangerToken := f.getMailedToken(f.signUp(mayaEmail, otherPassword))
	for range 4 {
		f.advanceClock(time.Minute)
		f.resendByEmail(mayaEmail).RequireStatus(http.StatusAccepted)
	}

	f.signUp(mayaEmail, testenv.Password).RequireError(apitypes.ErrorCodeRate)

	f.activate(strangerToken).RequireError(apitypes.ErrorCodeTokenExpired)
	f.signIn(mayaEmail, otherPassword).RequireError(apitypes.ErrorCodeInvalidCredentials)
}

func TestARetriedSignUpKeepsItsPasswordAndSendsOneMail(t *testing.T) {
	f := startAccounts(t)
	token := f.getMailedToken(f.signUp(mayaEmail, testenv.Password))

	f.signUp(mayaEmail, testenv.Password).RequireStatus(http.StatusAccepted)

	assert.Len(t, f.flushMail(), 1)
	f.activate(token).RequireStatus(http.StatusOK)
	f.signIn(mayaEmail, testenv.Password).RequireStatus(http.StatusOK)
}

func TestConcurrentSignUpsMakeOneAccountWithoutAPassword(t *testing.T) {
	f := startAccounts(t)

	var group sync.WaitGroup
	for _, password := range []string{testenv.Password, otherPassword} {
		group.Go(func() { assert.Equal(t, http.StatusAccepted, f.signUp(mayaEmail, password).Status) })
	}
	group.Wait()

	require.Equal(t, 1, f.CountRows("users"))
	assert.Equal(t, 1, f.CountRows("users WHERE password_hash IS NULL"))
}

func TestSignUpForAnActivatedAddressChangesNothing(t *testing.T) {
	f := startAccounts(t)
	alex := f.CreateStudent("Alex")

	f.signUp(alex.Email, otherPassword).RequireStatus(http.StatusAccepted)

	assert.Equal(t, "Alex", testenv.Decode[apitypes.Session](f.signIn(alex.Email, testenv.Password)).User.DisplayName)
}

func TestSignUpForAnActivatedAddressMailsAnOfferToReset(t *testing.T) {
	f := startAccounts(t)
	f.activate(f.getMailedToken(f.signUp(mayaEmail, testenv.Password))).RequireStatus(http.StatusOK)

	token := f.getMailedToken(f.signUp(mayaEmail, otherPassword))

	assert.Equal(t, mail.AccountExists.Subject, f.getLastMail().Subject)
	f.confirmReset(token, otherPassword).RequireStatus(http.StatusOK)
}
