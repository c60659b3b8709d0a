package apitest

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/database"
	"dogear/server/internal/listing"
	"dogear/server/internal/push"
	"dogear/server/internal/testenv"
)

func createSubscriber(env *testenv.Env, displayName string, courseCodes ...string) *testenv.Student {
	student := env.CreateStudent(displayName)
	env.Exec("UPDATE users SET saved_courses = ? WHERE id = ?", database.TextArray(courseCodes), student.ID)
	return student
}

// publishForCourses publishes a listing and waits until its course alerts are sent.
func publishForCourses(env *testenv.Env, seller *testenv.Student, courseCodes ...string) uuid.UUID {
	published := testenv.Decode[apitypes.Listing](seller.Post("/listings", testenv.Object{
		"title": "Organic Chemistry", "courseCodes": courseCodes, "condition": "good", "priceDollars": 40,
		"photoKeys": []string{env.CreateUpload(seller)},
	}))
	env.WaitForJobs("listing.published", "push.course_alert")
	return published.ID
}

func TestANewListingAlertsStudentsWhoSavedItsCourse(t *testing.T) {
	env := testenv.Start(t)
	alex := createSubscriber(env, "Alex", "CHM 113", "CHM 114")

	listingID := publishForCourses(env, env.CreateStudent("Maya"), "CHM 114", "CHM 113")

	assert.Equal(t, []push.Notification{{
		Target:     push.Target{ListingID: listingID},
		Title:      "New book for CHM 113",
		Body:       "Organic Chemistry · $40",
		CollapseID: "course:" + listingID.String(),
		Channel:    push.ChannelCourseAlerts,
	}}, env.Pushes.ListSent(alex.ID))
}

// createExcludedStudents returns students who saved CHM 113 and must get no push about seller's listings.
func createExcludedStudents(env *testenv.Env, seller *testenv.Student, toggleColumn string) []*testenv.Student {
	blocker, blocked := createSubscriber(env, "Blocker", "CHM 113"), createSubscriber(env, "Blocked", "CHM 113")
	suspended, muted := createSubscriber(env, "Suspended", "CHM 113"), createSubscriber(env, "Muted", "CHM 113")
	env.CreateBlock(blocker, seller)
	env.CreateBlock(seller, blocked)
	env.SetUserStatus(suspended, apitypes.UserStatusSuspended)
	env.Exec("UPDATE users SET "+toggleColumn+" = false WHERE id = ?", muted.ID)
	return []*testenv.Student{seller, blocker, blocked, suspended, muted}
}

func TestACourseAlertSkipsTheSellerAndExcludedStudents(t *testing.T) {
	env := testenv.Start(t)
	maya := createSubscriber(env, "Maya", "CHM 113")
	excluded := append(createExcludedStudents(env, maya, "notify_course_alerts"), createSubscriber(env, "Sam", "MAT 265"))

	publishForCourses(env, maya, "CHM 113")

	for _, student := range excluded {
		assert.Empty(t, env.Pushes.ListSent(student.ID), student.DisplayName)
	}
}

func TestAStudentGetsOneAlertPerCourseAndHour(t *testing.T) {
	env := testenv.Start(t)
	alex, maya := createSubscriber(env, "Alex", "CHM 113", "MAT 265"), env.CreateStudent("Maya")

	publishForCourses(env, maya, "CHM 113")
	env.Clock.Advance(59 * time.Minute)
	publishForCourses(env, maya, "CHM 113")
	require.Len(t, env.Pushes.ListSent(alex.ID), 1)

	publishForCourses(env, maya, "CHM 113", "MAT 265")
	require.Equal(t, "New book for MAT 265", env.Pushes.ListSent(alex.ID)[1].Title)

	env.Clock.Advance(time.Minute)
	publishForCourses(env, maya, "CHM 113")
	assert.Len(t, env.Pushes.ListSent(alex.ID), 3)
}

func TestEndedCourseAlertCooldownsAreDeleted(t *testing.T) {
	env := testenv.Start(t)
	env.Exec(`INSERT INTO course_alert_cooldowns VALUES
		(gen_random_uuid(), 'CHM 113', now() - interval '1 minute'), (gen_random_uuid(), 'MAT 265', now() + interval '1 hour')`)

	env.RunPeriodicJob("course_alert_cooldowns.delete_expired")

	assert.Equal(t, 1, env.CountRows("course_alert_cooldowns"))
	assert.Equal(t, 1, env.CountRows("course_alert_cooldowns WHERE course_code = 'MAT 265'"))
}

// stalledAlertSender never finishes a course alert before release is closed.
type stalledAlertSender struct {
	push.Sender
	release chan struct{}
}

func (s stalledAlertSender) Send(ctx context.Context, userID uuid.UUID, notification push.Notification) error {
	if notification.Channel == push.ChannelCourseAlerts {
		<-s.release
	}
	return s.Sender.Send(ctx, userID, notification)
}

func TestAnAlertTo2000StudentsDoesNotDelayAMessagePush(t *testing.T) {
	release := make(chan struct{})
	defer close(release)
	f := startChat(t, func(_ *config.Config, options *app.Options) {
		newSender := options.NewPushSender
		options.NewPushSender = func(registry *push.Registry) push.Sender { return stalledAlertSender{newSender(registry), release} }
	})
	f.Exec(`INSERT INTO users (email, display_name, saved_courses)
		SELECT number || '@example.edu', 'Student', '{CHM 113}' FROM generate_series(1, 2000) number`)
	require.NoError(t, listing.Published.Enqueue(f.DB, listing.Payload{ListingID: f.listingID}))
	f.WaitForJobs("listing.published")

	f.sendAsBuyer("Hello")

	assert.Len(t, f.flushMessagePushes(f.seller), 1)
	assert.Equal(t, 2000, f.CountRows("job_outbox WHERE kind = 'push.course_alert'"))
}

func addSaver(env *testenv.Env, student *testenv.Student, listingID uuid.UUID) {
	env.Exec("INSERT INTO saved_listings (user_id, listing_id) VALUES (?, ?)", student.ID, listingID)
}

func changePrice(f *chatFixture, priceDollars int) {
	f.t.Helper()
	f.seller.Patch("/listings/"+f.listingID.String(), testenv.Object{"priceDollars": priceDollars}).RequireStatus(http.StatusOK)
	f.WaitForJobs("listing.price_dropped", "push.price_drop")
}

func TestAPriceDropNotifiesStudentsWhoSavedTheListing(t *testing.T) {
	f := startChat(t)
	addSaver(f.Env, f.buyer, f.listingID)

	changePrice(f, 0)

	assert.Equal(t, []push.Notification{{
		Target:     push.Target{ListingID: f.listingID},
		Title:      "Price drop on a saved book",
		Body:       "Organic Chemistry · Free (was $40)",
		CollapseID: "price:" + f.listingID.String(),
		Channel:    push.ChannelPriceDrops,
	}}, f.Pushes.ListSent(f.buyer.ID))
}

func TestAPriceDropSkipsOtherAndExcludedStudents(t *testing.T) {
	f := startChat(t)
	excluded := createExcludedStudents(f.Env, f.seller, "notify_price_drops")
	for _, student := range excluded {
		addSaver(f.Env, student, f.listingID)
	}

	changePrice(f, 30)

	for _, student := range append(excluded, f.buyer) {
		assert.Empty(t, f.Pushes.ListSent(student.ID), student.DisplayName)
	}
}

func TestAListingSendsOnePriceDropADay(t *testing.T) {
	f := startChat(t)
	changePrice(f, 35)
	addSaver(f.Env, f.buyer, f.listingID)

	changePrice(f, 30)
	changePrice(f, 25)
	require.Len(t, f.Pushes.ListSent(f.buyer.ID), 1)

	f.Clock.Advance(24 * time.Hour)
	changePrice(f, 20)
	assert.Len(t, f.Pushes.ListSent(f.buyer.ID), 2)
}
