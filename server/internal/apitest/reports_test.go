package apitest

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func postReport(reporter *testenv.Student, targetType string, targetID uuid.UUID, text string) testenv.Response {
	return reporter.Post("/reports", testenv.Object{"targetType": targetType, "targetId": targetID, "reason": "scam", "text": text})
}

func TestAReportKeepsTheTargetsTextAsItWas(t *testing.T) {
	f := startSafety(t)
	listingID := f.CreateListing(f.maya, testenv.Listing{Title: "Exam answers"})
	postReport(f.alex, "listing", listingID, "").RequireStatus(http.StatusNoContent)
	postReport(f.alex, "user", f.maya.ID, "").RequireStatus(http.StatusNoContent)

	f.maya.Patch(getListingPath(listingID), testenv.Object{"title": "Calculus"}).RequireStatus(http.StatusOK)
	f.maya.Patch("/me", testenv.Object{"displayName": "Sam"}).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, f.CountRows("open_reports WHERE target_snapshot IN ('Exam answers | CHM 113 | $40', 'Maya')"))
}

func TestRepeatedReportsMakeOneOpenReport(t *testing.T) {
	f := startSafety(t)

	var group sync.WaitGroup
	for range 25 {
		group.Go(func() { assert.Equal(t, http.StatusNoContent, postReport(f.alex, "user", f.maya.ID, "").Status) })
	}
	group.Wait()

	assert.Equal(t, 1, f.CountRows("reports"))
}

func TestATargetCanBeReportedAgainOnceItsReportIsClosed(t *testing.T) {
	f := startSafety(t)
	postReport(f.alex, "user", f.maya.ID, "").RequireStatus(http.StatusNoContent)
	f.Exec("UPDATE reports SET status = 'closed'")

	postReport(f.alex, "user", f.maya.ID, "").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.CountRows("open_reports WHERE open_report_count = 1 AND user_report_count = 2"))
}

func TestBothSidesOfABlockCanReport(t *testing.T) {
	f := startSafety(t)
	f.CreateBlock(f.alex, f.maya)

	postReport(f.alex, "listing", f.CreateListing(f.maya, testenv.Listing{}), "").RequireStatus(http.StatusNoContent)
	postReport(f.maya, "user", f.alex.ID, "").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 2, f.CountRows("open_reports"))
}

func TestASuspendedUserCanBeReported(t *testing.T) {
	f := startSafety(t)
	f.SetUserStatus(f.maya, apitypes.UserStatusSuspended)

	postReport(f.alex, "user", f.maya.ID, "").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.CountRows("open_reports WHERE target_status = 'suspended'"))
}

func TestReportingYourselfOrYourOwnListingIsRefused(t *testing.T) {
	f := startSafety(t)

	postReport(f.maya, "user", f.maya.ID, "").RequireFieldError("targetId")
	postReport(f.maya, "listing", f.CreateListing(f.maya, testenv.Listing{}), "").RequireFieldError("targetId")
}

func TestAnUnknownOrDeletedTargetCannotBeReported(t *testing.T) {
	f := startSafety(t)
	f.maya.Delete("/me").RequireStatus(http.StatusNoContent)

	postReport(f.alex, "listing", uuid.New(), "").RequireError(apitypes.ErrorCodeNotFound)
	postReport(f.alex, "user", f.maya.ID, "").RequireError(apitypes.ErrorCodeNotFound)
}

func TestAReportNeedsAKnownTargetTypeAndReason(t *testing.T) {
	f := startSafety(t)

	response := f.alex.Post("/reports", testenv.Object{"targetType": "message", "targetId": f.maya.ID, "reason": "dislike"})

	response.RequireFieldError("targetType")
	response.RequireFieldError("reason")
}

func TestReportTextIsLimitedTo500CodePoints(t *testing.T) {
	f := startSafety(t)

	postReport(f.alex, "user", f.maya.ID, strings.Repeat("😀", 501)).RequireFieldError("text")
	postReport(f.alex, "user", f.maya.ID, strings.Repeat("😀", 500)).RequireStatus(http.StatusNoContent)
}

func TestNewReportsAreLimitedPerUser(t *testing.T) {
	f := startSafety(t)
	for range 20 {
		postReport(f.alex, "listing", f.CreateListing(f.maya, testenv.Listing{}), "").RequireStatus(http.StatusNoContent)
	}

	postReport(f.alex, "user", f.maya.ID, "").RequireError(apitypes.ErrorCodeRate)

	assert.Equal(t, 20, f.CountRows("reports"))
}
