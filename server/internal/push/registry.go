package push

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/account"
	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

const (
	// signedOutPeriod is how long a device still gets message pushes after its session ends.
	signedOutPeriod = 30 * 24 * time.Hour
	signedOutTitle  = "New message"
	signedOutBody   = "Sign in to Dogear to read it."
)

// tokenPattern admits APNs and FCM tokens, which are printable ASCII of under 200 characters today.
var tokenPattern = regexp.MustCompile(`^[!-~]{1,1000}$`)

// Registry stores devices and decides what each may be told. Every Sender is built on it.
type Registry struct {
	db *gorm.DB
}

// Delivery is a notification as one device may see it.
type Delivery struct {
	Notification
	DeviceToken string
	Platform    apitypes.DevicePlatform
	// Badge is the user's unread total, and nil for a signed-out device.
	Badge *int
}

// NewRegistry returns a Registry on db.
func NewRegistry(db *gorm.DB) *Registry {
	return &Registry{db: db}
}

// Register binds token to session. It replaces the session's earlier token and the token's
// earlier owner.
func (r *Registry) Register(ctx context.Context, session account.Session, token string, platform apitypes.DevicePlatform) error {
	if !tokenPattern.MatchString(token) {
		return apperror.NewFieldError("deviceToken", "This value isn't valid.")
	}
	if platform != apitypes.DevicePlatformIos && platform != apitypes.DevicePlatformAndroid {
		return apperror.NewFieldError("platform", "Use ios or android.")
	}
	return r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock orders this after an account deletion and after the user's other registrations.
		if err := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", session.UserID).Error; err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		if err := tx.Exec("DELETE FROM push_devices WHERE session_id = ?", session.ID).Error; err != nil {
			return fmt.Errorf("delete earlier device: %w", err)
		}
		result := tx.Exec(`
			INSERT INTO push_devices (user_id, session_id, device_token, platform, updated_at)
			SELECT user_id, id, ?, ?, ? FROM sessions WHERE id = ? AND ended_at IS NULL
			ON CONFLICT (device_token) DO UPDATE SET
				user_id = excluded.user_id, session_id = excluded.session_id,
				platform = excluded.platform, updated_at = excluded.updated_at`,
			token, platform, tx.NowFunc(), session.ID)
		if result.Error == nil && result.RowsAffected == 0 {
			return account.ErrUnauthorized
		}
		return result.Error
	})
}

// ListDeliveries returns notification for each device of an active user. A signed-out device gets
// message pushes only, without name or text.
func (r *Registry) ListDeliveries(ctx context.Context, userID uuid.UUID, notification Notification) ([]Delivery, error) {
	var devices []struct {
		DeviceToken string
		Platform    apitypes.DevicePlatform
		IsSignedIn  bool
		UnreadCount int
	}
	now := r.db.NowFunc()
	err := r.db.WithContext(ctx).Raw(`
		SELECT d.device_token, d.platform, s.ended_at IS NULL AND s.expires_at > ? AS is_signed_in,
			(SELECT count_unread_messages(?)) AS unread_count
		FROM push_devices d JOIN sessions s ON s.id = d.session_id JOIN users u ON u.id = d.user_id
		WHERE d.user_id = ? AND u.status = 'active' AND least(s.ended_at, s.expires_at) > ?
		ORDER BY d.updated_at DESC LIMIT ?`,
		now, userID, userID, now.Add(-signedOutPeriod), maxGatewayBatchSize).Scan(&devices).Error
	if err != nil {
		return nil, fmt.Errorf("list devices: %w", err)
	}

	var deliveries []Delivery
	for _, device := range devices {
		delivery := Delivery{Notification: notification, DeviceToken: device.DeviceToken, Platform: device.Platform}
		switch {
		case device.IsSignedIn:
			delivery.Badge = &device.UnreadCount
		case notification.Channel == ChannelMessages:
			delivery.Title, delivery.Body = signedOutTitle, signedOutBody
		default:
			continue
		}
		deliveries = append(deliveries, delivery)
	}
	return deliveries, nil
}

func (r *Registry) deleteDevice(ctx context.Context, token string) error {
	return r.db.WithContext(ctx).Exec("DELETE FROM push_devices WHERE device_token = ?", token).Error
}
