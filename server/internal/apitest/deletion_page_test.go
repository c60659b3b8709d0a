package apitest

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func (f accountFixture) postForm(path string, values url.Values) testenv.Response {
	return f.Anonymous.Send(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader(values.Encode()))
}

func (f accountFixture) requestWebDeletion(email string) testenv.Response {
	return f.postForm("/delete-account", url.Values{"email": {email}})
}

func (f accountFixture) confirmWebDeletion(token, confirmation string) testenv.Response {
	return f.postForm("/delete-account/confirm", url.Values{"token": {token}, "confirmation": {confirmation}})
}

func startWebDeletion(t *testing.T) (f accountFixture, maya *testenv.Student, token string) {
	t.Helper()
	f = startAccounts(t)
	maya = f.CreateStudent("Maya")
	return f, maya, f.getMailedToken(f.requestWebDeletion(mayaEmail))
}

func TestOpeningTheDeletionLinkDeletesNothing(t *testing.T) {
	f, maya, _ := startWebDeletion(t)

	page := f.Anonymous.Get(strings.TrimPrefix(f.getLastMail().Links[0], f.BaseURL)).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), mayaEmail)
	maya.Get("/me").RequireStatus(http.StatusOK)
}

func TestConfirmingOnTheWebDeletesTheAccount(t *testing.T) {
	f, maya, token := startWebDeletion(t)
	f.CreateListing(maya, testenv.Listing{})

	page := f.confirmWebDeletion(token, "DELETE").RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), "Your account is deleted")
	maya.Get("/me").RequireError(apitypes.ErrorCodeUnauthorized)
	assert.Equal(t, 1, f.CountRows("listings WHERE status = 'removed'"))
}

func TestWebDeletionNeedsTheWordDELETE(t *testing.T) {
	f, maya, token := startWebDeletion(t)

	page := f.confirmWebDeletion(token, "").RequireStatus(http.StatusBadRequest)

	assert.Contains(t, string(page.Body), "Type DELETE in capital letters")
	maya.Get("/me").RequireStatus(http.StatusOK)
}

func TestAnExpiredDeletionLinkOffersANewOne(t *testing.T) {
	f, maya, token := startWebDeletion(t)
	f.advanceClock(time.Hour)

	page := f.confirmWebDeletion(token, "DELETE").RequireStatus(http.StatusBadRequest)

	assert.Contains(t, string(page.Body), "Get a new link")
	maya.Get("/me").RequireStatus(http.StatusOK)
}

func TestTheDeletionFormKeepsARefusedAddressAsText(t *testing.T) {
	f := startAccounts(t)

	page := string(f.requestWebDeletion(`"><b>maya`).RequireStatus(http.StatusBadRequest).Body)

	assert.Contains(t, page, "Use your university e-mail")
	assert.Contains(t, page, `value="&#34;&gt;&lt;b&gt;maya"`)
}

func TestTheDeletionFormHasTheMailCooldown(t *testing.T) {
	f, _, _ := startWebDeletion(t)

	f.requestWebDeletion(mayaEmail).RequireStatus(http.StatusTooManyRequests)

	assert.Len(t, f.flushMail(), 1)
}

func TestAnOversizedDeletionFormIsRefused(t *testing.T) {
	f := startAccounts(t)

	response := f.postForm("/delete-account", url.Values{"email": {mayaEmail}, "padding": {strings.Repeat("x", 8<<10)}})

	response.RequireStatus(http.StatusBadRequest)
}
