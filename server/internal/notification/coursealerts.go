package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/jobs"
	"dogear/server/internal/push"
)

// CourseAlertPush is handled by SendCourseAlert.
const CourseAlertPush jobs.Kind[ListingRecipient] = "push.course_alert"

const courseAlertCooldown = time.Hour

func (s *Service) queryCourseAudience(ctx context.Context, listingID uuid.UUID) *gorm.DB {
	return s.queryAudience(ctx, listingID).
		Where("recipient.notify_course_alerts AND recipient.saved_courses && l.course_codes")
}

// EnqueueCourseAlerts starts the cooldown of every saved course of the listing that has none, and
// enqueues one push per student for whom it started any. The cooldowns make it idempotent.
func (s *Service) EnqueueCourseAlerts(ctx context.Context, listingID uuid.UUID) error {
	now := s.db.NowFunc()
	audience := s.queryCourseAudience(ctx, listingID).Select("recipient.id, recipient.saved_courses, l.course_codes")
	// ORDER BY gives concurrent listings one lock order.
	return s.db.WithContext(ctx).Exec(`
		WITH started AS (
			INSERT INTO course_alert_cooldowns AS stored (user_id, course_code, expires_at)
			SELECT audience.id, course_code, ?::timestamptz FROM (?) audience, unnest(audience.course_codes) course_code
			WHERE course_code = ANY(audience.saved_courses)
			ORDER BY audience.id, course_code
			ON CONFLICT (user_id, course_code) DO UPDATE SET expires_at = excluded.expires_at
				WHERE stored.expires_at <= ?
			RETURNING user_id, course_code
		)
		INSERT INTO job_outbox (kind, payload, run_at)
		SELECT ?, jsonb_build_object('listingId', ?::uuid, 'userId', user_id, 'courseCode', min(course_code)), ?
		FROM started GROUP BY user_id`,
		now.Add(courseAlertCooldown), audience, now, string(CourseAlertPush), listingID, now).Error
}

// SendCourseAlert tells one student about a new listing for a saved course.
func (s *Service) SendCourseAlert(ctx context.Context, job ListingRecipient) error {
	listing, err := findListing(s.queryCourseAudience(ctx, job.ListingID), job.UserID)
	if listing == nil {
		return err
	}
	return s.sender.Send(ctx, job.UserID, push.Notification{
		Target:     push.Target{ListingID: job.ListingID},
		Title:      "New book for " + job.CourseCode,
		Body:       listing.Title + " · " + formatPrice(listing.PriceDollars),
		CollapseID: "course:" + job.ListingID.String(),
		Channel:    push.ChannelCourseAlerts,
	})
}

// DeleteExpiredCooldowns removes the course alert cooldowns that have ended.
func (s *Service) DeleteExpiredCooldowns(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM course_alert_cooldowns WHERE expires_at <= ?", s.db.NowFunc()).Error
}
