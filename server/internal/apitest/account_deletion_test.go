package apitest

import (
	"net/http"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func (f accountFixture) dumpDatabase() string {
	f.t.Helper()
	var stderr strings.Builder
	command := exec.CommandContext(f.t.Context(), "pg_dump", "--data-only", f.URL)
	command.Stderr = &stderr
	dump, err := command.Output()
	require.NoError(f.t, err, stderr.String())
	return string(dump)
}

func TestDeletionLeavesNothingOfTheUserInTheDumpOrTheBucket(t *testing.T) {
	f := startAccounts(t)
	owner, alex := f.CreateStudent("Zephyrine Quill"), f.CreateStudent("Alex")
	photoKey, unclaimedKey := owner.UploadPhoto(), owner.UploadPhoto()
	listing := testenv.Decode[apitypes.Listing](owner.Post("/listings", testenv.Object{
		"title": "Notes by Zephyrine", "authors": owner.DisplayName, "notes": "Write to " + owner.Email,
		"courseCodes": []string{"CHM 113"}, "condition": "good", "priceDollars": 40, "photoKeys": []string{photoKey},
	}))
	conversationID := f.CreateConversation(alex, listing.ID)
	alex.OpenSocket().SendText(conversationID, "Is it available?")
	owner.OpenSocket().SendText(conversationID, "Yes, it is")
	f.addDevice(owner, "device-of-the-owner")
	f.getMailedToken(f.requestReset(owner.Email))
	for _, response := range []testenv.Response{
		postReport(alex, "listing", listing.ID, "Zephyrine sells copies"),
		postReport(alex, "user", owner.ID, "Zephyrine was rude"),
		postReport(owner, "user", alex.ID, "Signed, Zephyrine"),
	} {
		response.RequireStatus(http.StatusNoContent)
	}
	privateValues := []string{"zephyrine", "device-of-the-owner", photoKey, unclaimedKey}
	dumpBefore := strings.ToLower(f.dumpDatabase())
	require.NotEmpty(t, f.ListBucketFiles())

	owner.Delete("/me").RequireStatus(http.StatusNoContent)
	f.WaitForJobs("photo.delete", "listing.changed", "user.status_changed")

	dumpAfter := strings.ToLower(f.dumpDatabase())
	for _, value := range privateValues {
		assert.Contains(t, dumpBefore, value)
		assert.NotContains(t, dumpAfter, value)
	}
	assert.Empty(t, f.ListBucketFiles())
}

func TestDeletionRemovesSessionsTokensBlocksAndCounters(t *testing.T) {
	f := startAccounts(t)
	maya, alex := f.CreateStudent("Maya"), f.CreateStudent("Alex")
	f.CreateBlock(maya, alex)
	f.CreateBlock(alex, maya)
	f.failSignIns(mayaEmail, 1)
	f.getMailedToken(f.requestReset(mayaEmail))

	maya.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.CountRows("sessions WHERE user_id = ?", maya.ID))
	for _, fromClause := range []string{"email_tokens", "blocks", "banned_emails", "rate_limits WHERE key NOT LIKE '%.ip:%'"} {
		assert.Zero(t, f.CountRows(fromClause), fromClause)
	}
}

func TestDeletionSignsTheUserOutEverywhere(t *testing.T) {
	f := startAccounts(t)
	phone := f.CreateStudent("Maya")
	tablet := f.CreateSession(phone, f.Instance)
	socket := tablet.OpenSocket()

	phone.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 4401, socket.WaitForClose())
	tablet.Get("/me").RequireError(apitypes.ErrorCodeUnauthorized)
	f.signIn(mayaEmail, testenv.Password).RequireError(apitypes.ErrorCodeInvalidCredentials)
}

func TestTheOtherPartyKeepsAReadOnlyConversationAfterDeletion(t *testing.T) {
	f := startChat(t)
	question := f.sendAsBuyer("Is it available?")

	f.seller.Delete("/me").RequireStatus(http.StatusNoContent)

	conversation := f.getConversation(f.buyer)
	assert.Equal(t, "Deleted user", conversation.OtherUser.DisplayName)
	assert.Equal(t, apitypes.ListingStatusRemoved, conversation.Listing.Status)
	assert.Contains(t, f.listMessages(f.buyer), question)
	assert.Equal(t, apitypes.ErrorCodeUserDeleted, f.getSendError(f.buyerSocket))
}

func TestADeletedAddressSignsUpAgainAsANewUser(t *testing.T) {
	f := startAccounts(t)
	maya := f.CreateStudent("Maya")
	maya.Delete("/me").RequireStatus(http.StatusNoContent)

	f.activate(f.getMailedToken(f.signUp(mayaEmail, otherPassword))).RequireStatus(http.StatusOK)

	assert.NotEqual(t, maya.ID, testenv.Decode[apitypes.Session](f.signIn(mayaEmail, otherPassword)).User.ID)
}

func TestAnAddressDeletedWhileSuspendedGetsTheUsualReplyAndNoAccount(t *testing.T) {
	f := startAccounts(t)
	f.SetUserStatus(f.CreateStudent("Maya"), apitypes.UserStatusSuspended)
	f.confirmWebDeletion(f.getMailedToken(f.requestWebDeletion(mayaEmail)), "DELETE").RequireStatus(http.StatusOK)

	f.signUp("Maya+2@example.edu", otherPassword).RequireStatus(http.StatusAccepted)

	assert.Len(t, f.flushMail(), 1)
	assert.Zero(t, f.CountRows("users WHERE status <> 'deleted'"))
	assert.NotContains(t, f.dumpDatabase(), mayaEmail)
}
