package apitest

import (
	"encoding/csv"
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

const moderationManualPath = "../../../docs/moderation.md"

// moderatorFixture is a conversation whose buyer has reported its listing.
type moderatorFixture struct {
	*chatFixture
	reportID uuid.UUID
}

func startModeration(t *testing.T) moderatorFixture {
	t.Helper()
	f := moderatorFixture{chatFixture: startChat(t)}
	f.sendAsBuyer("Is it available?")
	postReport(f.buyer, "listing", f.listingID, "A photocopy").RequireStatus(http.StatusNoContent)
	require.NoError(t, f.DB.Raw("SELECT id FROM reports").Row().Scan(&f.reportID))
	return f
}

// runManualSection runs the SQL block under heading in psql, and returns its rows by column name.
func (f moderatorFixture) runManualSection(heading string) []map[string]string {
	f.t.Helper()
	manual, err := os.ReadFile(moderationManualPath)
	require.NoError(f.t, err)
	match := regexp.MustCompile("(?s)\n## " + regexp.QuoteMeta(heading) + "\n[^#]*?```sql\n(.*?)```").FindSubmatch(manual)
	require.NotNil(f.t, match, "no SQL block under %q", heading)

	command := exec.CommandContext(f.t.Context(), "psql", "--no-psqlrc", "--quiet", "--csv", "--set=ON_ERROR_STOP=1",
		"--set=report_id="+f.reportID.String(), "--set=listing_id="+f.listingID.String(), "--set=user_id="+f.seller.ID.String(), f.URL)
	command.Stdin = strings.NewReader(string(match[1]))
	output, err := command.CombinedOutput()
	require.NoError(f.t, err, string(output))
	records, err := csv.NewReader(strings.NewReader(string(output))).ReadAll()
	require.NoError(f.t, err)

	var rows []map[string]string
	for index := 1; index < len(records); index++ {
		row := map[string]string{}
		for column, name := range records[0] {
			row[name] = records[index][column]
		}
		rows = append(rows, row)
	}
	return rows
}

// attachRealPhoto replaces the listing's photo with one that has files, and returns its path.
func (f moderatorFixture) attachRealPhoto() string {
	f.t.Helper()
	key := f.seller.UploadPhoto()
	f.seller.Patch(getListingPath(f.listingID), testenv.Object{"photoKeys": []string{key}}).RequireStatus(http.StatusOK)
	return "/media/" + key
}

func TestTheManualListsOpenReportsWithTheirContext(t *testing.T) {
	f := startModeration(t)
	postReport(f.CreateStudent("Sam"), "listing", f.listingID, "").RequireStatus(http.StatusNoContent)

	rows := f.runManualSection("List open reports")

	require.Len(t, rows, 2)
	assert.Subset(t, rows[0], map[string]string{
		"target_id":         f.listingID.String(),
		"target_snapshot":   "Organic Chemistry | CHM 113 | $40",
		"target_status":     "active",
		"target_user_email": f.seller.Email,
		"open_report_count": "2",
		"reporter_email":    f.buyer.Email,
		"text":              "A photocopy",
	})
}

func TestTheManualListsAListingsPhotos(t *testing.T) {
	f := startModeration(t)
	photoPath := f.attachRealPhoto()

	assert.Equal(t, []map[string]string{{"path": photoPath}}, f.runManualSection("View a listing's photos"))
}

func TestTheManualShowsOnlyTheMessagesBehindAReport(t *testing.T) {
	f := startModeration(t)
	sam := f.CreateStudent("Sam")
	sam.OpenSocket().SendText(f.CreateConversation(sam, f.listingID), "Another buyer's question")

	rows := f.runManualSection("Read the messages behind a report")

	require.Len(t, rows, 1)
	assert.Equal(t, "Is it available?", rows[0]["body"])
}

func TestTheManualsRemovalHidesTheListingDeletesItsPhotosAndTellsTheBuyer(t *testing.T) {
	f := startModeration(t)
	photoPath := f.attachRealPhoto()

	f.runManualSection("Remove a listing")
	f.WaitForJobs("photo.delete", "listing.changed")

	f.buyer.Get(getListingPath(f.listingID)).RequireError(apitypes.ErrorCodeNotFound)
	f.Anonymous.Get(photoPath).RequireError(apitypes.ErrorCodeNotFound)
	assert.Empty(t, f.ListBucketFiles())
	assert.Equal(t, apitypes.MessageKindSystem, f.listMessages(f.buyer)[0].Kind)
}

func TestTheManualsSuspensionSignsTheUserOutAndHidesTheirListings(t *testing.T) {
	f := startModeration(t)

	f.runManualSection("Suspend a user")

	assert.Equal(t, 4403, f.sellerSocket.WaitForClose())
	f.seller.Get("/me").RequireError(apitypes.ErrorCodeAccountSuspended)
	assert.Empty(t, getListingPage(f.buyer, "/listings").Items)
	assert.Equal(t, apitypes.ErrorCodeUserUnavailable, f.getSendError(f.buyerSocket))
}

func TestTheManualsRestorationBringsBackListingsAndSignIn(t *testing.T) {
	f := startModeration(t)
	f.runManualSection("Suspend a user")

	f.runManualSection("Restore a user")

	assert.Len(t, getListingPage(f.buyer, "/listings").Items, 1)
	assert.Empty(t, f.getSendError(f.buyerSocket))
	f.seller.Get("/me").RequireError(apitypes.ErrorCodeUnauthorized)
	accountFixture{Env: f.Env, t: t}.signIn(f.seller.Email, testenv.Password).RequireStatus(http.StatusOK)
}

func TestTheManualClosesEveryReportAboutOneTarget(t *testing.T) {
	f := startModeration(t)
	postReport(f.CreateStudent("Sam"), "listing", f.listingID, "").RequireStatus(http.StatusNoContent)
	postReport(f.buyer, "user", f.seller.ID, "").RequireStatus(http.StatusNoContent)

	f.runManualSection("Close reports")

	rows := f.runManualSection("List open reports")
	require.Len(t, rows, 1)
	assert.Equal(t, "user", rows[0]["target_type"])
}

func TestAPlainUpdateCannotMarkAnAccountDeleted(t *testing.T) {
	f := startSafety(t)

	assert.ErrorContains(t, f.DB.Exec("UPDATE users SET status = 'deleted'").Error, "users_deleted_has_no_email")
}
