package pages

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/text"
)

const (
	maxFormBytes     = 4 << 10
	confirmationWord = "DELETE"
)

type deletionForm struct {
	Email string
	Token string
	Error string
}

func limitFormSize(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormBytes)
}

func (s *Site) showDeletionForm(c *gin.Context) {
	s.renderPage(c, http.StatusOK, "deletion_request", deletionForm{})
}

func (s *Site) requestDeletion(c *gin.Context) {
	email := c.PostForm("email")
	err := s.accounts.RequestDeletion(c.Request.Context(), email, c.ClientIP())
	if err == nil {
		s.renderPage(c, http.StatusOK, "notice", notice{
			Title: "Check your inbox",
			Text:  "If that address has a Dogear account, we've sent it a link. Nothing is deleted until you open it and confirm.",
			Hint:  "The link works for 1 hour. It can take a minute to arrive, so look in your spam folder too.",
		})
		return
	}
	switch failure := apperror.From(err); failure.Code {
	case apitypes.ErrorCodeValidationFailed:
		s.renderPage(c, http.StatusBadRequest, "deletion_request", deletionForm{Email: email, Error: failure.Fields["email"]})
	case apitypes.ErrorCodeRate:
		s.renderPage(c, http.StatusTooManyRequests, "deletion_request", deletionForm{Email: email, Error: failure.Message})
	default:
		s.renderDeletionError(c, err)
	}
}

func (s *Site) showDeletionConfirmation(c *gin.Context) {
	s.renderConfirmationForm(c, http.StatusOK, deletionForm{Token: c.Query("token")})
}

func (s *Site) confirmDeletion(c *gin.Context) {
	token := c.PostForm("token")
	if text.Trim(c.PostForm("confirmation")) != confirmationWord {
		s.renderConfirmationForm(c, http.StatusBadRequest, deletionForm{Token: token, Error: "Type DELETE in capital letters"})
		return
	}
	if err := s.accounts.ConfirmDeletion(c.Request.Context(), token); err != nil {
		s.renderDeletionError(c, err)
		return
	}
	s.renderPage(c, http.StatusOK, "notice", notice{
		Title: "Your account is deleted",
		Text:  "Your profile, listings and photos are gone, and you're signed out everywhere. Thanks for using Dogear.",
	})
}

func (s *Site) renderConfirmationForm(c *gin.Context, status int, form deletionForm) {
	var err error
	if form.Email, err = s.accounts.GetDeletionEmail(c.Request.Context(), form.Token); err != nil {
		s.renderDeletionError(c, err)
		return
	}
	s.renderPage(c, status, "deletion_confirmation", form)
}

func (s *Site) renderDeletionError(c *gin.Context, err error) {
	page := notice{ButtonLabel: "Get a new link", ButtonURL: "/delete-account"}
	switch apperror.From(err).Code {
	case apitypes.ErrorCodeTokenInvalid, apitypes.ErrorCodeTokenExpired, apitypes.ErrorCodeTokenUsed:
		page.Title, page.Text = "This link no longer works", "It has expired, or the account is already deleted."
		s.renderPage(c, http.StatusBadRequest, "notice", page)
	default:
		_ = c.Error(err)
		page.Title, page.Text = "Something went wrong", "We couldn't finish that. Go back and try again in a moment."
		s.renderPage(c, http.StatusServiceUnavailable, "notice", page)
	}
}
