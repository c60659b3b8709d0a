package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/coursecode"
	"dogear/server/internal/database"
)

const maxSavedCourseCount = 10

// GetProfile returns the user's own view of their account.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (apitypes.User, error) {
	found, err := findUser(s.db.WithContext(ctx), "id = ?", userID)
	return found.toResponse(), err
}

// UpdateProfile changes the fields that patch holds and returns the result.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, patch apitypes.UserPatch) (apitypes.User, error) {
	changes, err := parseUserPatch(patch)
	if err != nil {
		return apitypes.User{}, err
	}
	if len(changes) == 0 {
		return s.GetProfile(ctx, userID)
	}
	var updated user
	// The status condition keeps a concurrent request from writing a name into a deleted account.
	result := s.db.WithContext(ctx).Model(&updated).Clauses(clause.Returning{}).
		Where("id = ? AND status = 'active'", userID).Updates(changes)
	if result.Error != nil {
		return apitypes.User{}, fmt.Errorf("update user: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apitypes.User{}, ErrUnauthorized
	}
	return updated.toResponse(), nil
}

// parseUserPatch returns the new values by column name.
func parseUserPatch(patch apitypes.UserPatch) (map[string]any, error) {
	changes, fields := map[string]any{}, apperror.Fields{}
	if patch.DisplayName != nil {
		displayName, isValid := parseDisplayName(*patch.DisplayName)
		if !isValid {
			fields["displayName"] = invalidDisplayNameMessage
		}
		changes["display_name"] = displayName
	}
	if patch.SavedCourses != nil {
		codes, isValid := coursecode.ParseAll(*patch.SavedCourses)
		switch {
		case !isValid:
			fields["savedCourses"] = coursecode.InvalidMessage
		case len(codes) > maxSavedCourseCount:
			fields["savedCourses"] = "Save at most 10 courses"
		}
		changes["saved_courses"] = database.TextArray(codes)
	}
	for column, isEnabled := range map[string]*bool{
		"notify_messages":      patch.NotifyMessages,
		"notify_course_alerts": patch.NotifyCourseAlerts,
		"notify_price_drops":   patch.NotifyPriceDrops,
	} {
		if isEnabled != nil {
			changes[column] = *isEnabled
		}
	}
	return changes, fields.Err()
}
