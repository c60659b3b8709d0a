package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/jobs"
	"dogear/server/internal/mail"
)

// SendMailJob is the job that SendMail handles.
const SendMailJob jobs.Kind[MailPayload] = "account.send_mail"

// MailPayload is the payload of SendMailJob.
type MailPayload struct {
	UserID  uuid.UUID   `json:"userId"`
	Request mailRequest `json:"request"`
}

// link is a message and the token that it carries. The text of content states lifetime.
type link struct {
	content  mail.Content
	path     string
	purpose  tokenPurpose
	lifetime time.Duration
}

func selectLink(recipient user, request mailRequest) link {
	const resetPath = "/reset-password"
	switch {
	case request == requestDeletion:
		return link{mail.Deletion, "/delete-account/confirm", purposeDeletion, time.Hour}
	case request == requestPasswordReset:
		return link{mail.PasswordReset, resetPath, purposePasswordReset, time.Hour}
	case recipient.isActivated():
		return link{mail.AccountExists, resetPath, purposePasswordReset, time.Hour}
	case recipient.PasswordHash == "":
		return link{mail.SetPassword, resetPath, purposePasswordReset, 24 * time.Hour}
	default:
		return link{mail.Activation, "/activate", purposeActivation, 24 * time.Hour}
	}
}

// SendMail creates a token and mails its link. A retry leaves the tokens of earlier attempts valid,
// because a failed attempt can still have been delivered.
func (s *Service) SendMail(ctx context.Context, payload MailPayload) error {
	var message mail.Message
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		recipient, err := lockUser(tx, "id = ? AND status <> 'deleted'", payload.UserID)
		if err != nil {
			return err
		}
		selected := selectLink(recipient, payload.Request)
		token, err := createToken(tx, recipient.ID, selected.purpose, selected.lifetime)
		message = mail.Message{
			Content:     selected.content,
			To:          recipient.Email,
			DisplayName: recipient.DisplayName,
			Link:        s.config.PublicURL + selected.path + "?token=" + token,
		}
		return err
	})
	if errors.Is(err, errUserNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	err = s.mailer.Send(ctx, message)
	if errors.Is(err, mail.ErrRejected) {
		return fmt.Errorf("%w: %w", jobs.ErrPermanent, err)
	}
	return err
}
