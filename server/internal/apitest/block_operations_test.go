package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

// safetyFixture is two students, each of whom can block or report the other.
type safetyFixture struct {
	accountFixture
	alex, maya *testenv.Student
}

func startSafety(t *testing.T) safetyFixture {
	t.Helper()
	f := startAccounts(t)
	return safetyFixture{accountFixture: f, alex: f.CreateStudent("Alex"), maya: f.CreateStudent("Maya")}
}

func postBlock(blocker *testenv.Student, blockedID uuid.UUID) testenv.Response {
	return blocker.Post("/blocks", testenv.Object{"userId": blockedID})
}

func deleteBlock(blocker *testenv.Student, blockedID uuid.UUID) {
	blocker.Delete("/blocks/" + blockedID.String()).RequireStatus(http.StatusNoContent)
}

func listBlocks(student *testenv.Student) []apitypes.Block {
	return testenv.Decode[apitypes.BlockPage](student.Get("/blocks")).Items
}

func TestABlockRefusesMessagesAndHidesListingsUntilItIsLifted(t *testing.T) {
	f := startChat(t)
	f.sendAsBuyer("Is it available?")

	postBlock(f.buyer, f.seller.ID).RequireStatus(http.StatusNoContent)
	assert.Equal(t, apitypes.ErrorCodeUserUnavailable, f.getSendError(f.sellerSocket))
	assert.Empty(t, collectListingIDs(f.buyer, "/listings?sort=newest"))

	deleteBlock(f.buyer, f.seller.ID)
	assert.Empty(t, f.getSendError(f.sellerSocket))
	assert.Len(t, collectListingIDs(f.buyer, "/listings?sort=newest"), 1)
}

func TestBlockAndUnblockReachTheOtherUsersSocket(t *testing.T) {
	f := startSafety(t)
	socket := f.maya.OpenSocket()

	postBlock(f.alex, f.maya.ID).RequireStatus(http.StatusNoContent)
	assert.False(t, socket.WaitForFrame("user.visibility").IsVisible)

	deleteBlock(f.alex, f.maya.ID)
	assert.True(t, socket.WaitForFrame("user.visibility").IsVisible)
}

func TestARepeatedBlockIsListedOnceAndOnlyForTheBlocker(t *testing.T) {
	f := startSafety(t)

	postBlock(f.alex, f.maya.ID).RequireStatus(http.StatusNoContent)
	postBlock(f.alex, f.maya.ID).RequireStatus(http.StatusNoContent)

	blocks := listBlocks(f.alex)
	require.Len(t, blocks, 1)
	assert.Equal(t, apitypes.PublicUser{ID: f.maya.ID, DisplayName: "Maya", CreatedAt: getProfile(f.maya).CreatedAt}, blocks[0].User)
	assert.Empty(t, listBlocks(f.maya))
}

func TestOnlyTheBlockerCanLiftABlock(t *testing.T) {
	f := startSafety(t)
	f.CreateBlock(f.alex, f.maya)

	deleteBlock(f.maya, f.alex.ID)
	deleteBlock(f.CreateStudent("Sam"), f.maya.ID)

	assert.Len(t, listBlocks(f.alex), 1)
}

func TestABlockedUserCanBlockBack(t *testing.T) {
	f := startSafety(t)
	f.CreateBlock(f.alex, f.maya)

	postBlock(f.maya, f.alex.ID).RequireStatus(http.StatusNoContent)

	assert.Len(t, listBlocks(f.maya), 1)
}

func TestASuspendedUserCanBeBlocked(t *testing.T) {
	f := startSafety(t)
	f.SetUserStatus(f.maya, apitypes.UserStatusSuspended)

	postBlock(f.alex, f.maya.ID).RequireStatus(http.StatusNoContent)
}

func TestBlockingYourselfIsRefused(t *testing.T) {
	f := startSafety(t)

	postBlock(f.alex, f.alex.ID).RequireFieldError("userId")
}

func TestAnUnknownOrDeletedUserCannotBeBlocked(t *testing.T) {
	f := startSafety(t)
	f.maya.Delete("/me").RequireStatus(http.StatusNoContent)

	postBlock(f.alex, uuid.New()).RequireError(apitypes.ErrorCodeNotFound)
	postBlock(f.alex, f.maya.ID).RequireError(apitypes.ErrorCodeNotFound)
}

func TestNewBlocksAreLimitedPerUser(t *testing.T) {
	f := startSafety(t)
	for range 60 {
		postBlock(f.alex, f.maya.ID).RequireStatus(http.StatusNoContent)
		deleteBlock(f.alex, f.maya.ID)
	}

	postBlock(f.alex, f.maya.ID).RequireError(apitypes.ErrorCodeRate)

	assert.Empty(t, listBlocks(f.alex))
	postBlock(f.maya, f.alex.ID).RequireStatus(http.StatusNoContent)
}

func TestBlocksArePagedWithoutRepeats(t *testing.T) {
	f := startSafety(t)
	f.Exec(`
		WITH blocked AS (
			INSERT INTO users (email, display_name)
			SELECT 'student' || number || '@example.edu', 'Student' FROM generate_series(1, 51) number RETURNING id)
		INSERT INTO blocks (blocker_id, blocked_id) SELECT ?, id FROM blocked`, f.alex.ID)

	first := testenv.Decode[apitypes.BlockPage](f.alex.Get("/blocks"))
	second := testenv.Decode[apitypes.BlockPage](f.alex.Get("/blocks?cursor=" + first.NextCursor.MustGet()))

	assert.Len(t, first.Items, 50)
	require.Len(t, second.Items, 1)
	assert.NotContains(t, first.Items, second.Items[0])
	assert.True(t, second.NextCursor.IsNull())
}
