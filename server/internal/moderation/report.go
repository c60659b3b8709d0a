package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/text"
)

const maxReportTextLength = 500

var reportsPerUser = ratelimit.Rule{Name: "report.user", Limit: 20, Window: 24 * time.Hour}

// targetQueries select a target's user and its current text.
var targetQueries = map[apitypes.ReportTargetType]string{
	apitypes.ReportTargetTypeUser: `SELECT id AS user_id, display_name AS snapshot FROM users WHERE id = ?`,
	apitypes.ReportTargetTypeListing: `
		SELECT seller_id AS user_id, concat_ws(' | ', title, authors, edition, isbn,
			array_to_string(course_codes, ', '), '$' || price_dollars, nullif(notes, '')) AS snapshot
		FROM listings WHERE id = ?`,
}

type report struct {
	ReporterID     uuid.UUID
	TargetType     apitypes.ReportTargetType
	TargetID       uuid.UUID
	TargetUserID   uuid.UUID
	TargetSnapshot string
	Reason         apitypes.ReportReason
	Text           *string
	CreatedAt      time.Time
}

// CreateReport stores a report with the target's current text. While the reporter has an open
// report about the target, it changes nothing.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, request apitypes.ReportRequest) error {
	row, err := parseReport(reporterID, request)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var target struct {
			UserID   uuid.UUID
			Snapshot string
		}
		result := tx.Raw(targetQueries[row.TargetType], row.TargetID).Scan(&target)
		switch {
		case result.Error != nil:
			return fmt.Errorf("read report target: %w", result.Error)
		case result.RowsAffected == 0:
			return apperror.ErrNotFound
		case target.UserID == reporterID:
			return apperror.NewFieldError("targetId", "You can't report yourself or your own listing")
		}
		if err := lockUsers(tx, reporterID, target.UserID); err != nil {
			return err
		}
		row.TargetUserID, row.TargetSnapshot = target.UserID, target.Snapshot
		result = tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return reportsPerUser.Consume(tx, reporterID.String())
	})
}

func parseReport(reporterID uuid.UUID, request apitypes.ReportRequest) (report, error) {
	row := report{ReporterID: reporterID, TargetType: request.TargetType, TargetID: request.TargetID, Reason: request.Reason}
	fields := apperror.Fields{}
	if !request.TargetType.Valid() {
		fields["targetType"] = "Choose a listing or a user"
	}
	if !request.Reason.Valid() {
		fields["reason"] = "Choose a reason"
	}
	if request.Text != nil {
		trimmed := text.Trim(*request.Text)
		if !text.HasLength(trimmed, 0, maxReportTextLength) {
			fields["text"] = "Use at most 500 characters"
		}
		if trimmed != "" {
			row.Text = &trimmed
		}
	}
	return row, fields.Err()
}
