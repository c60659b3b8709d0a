package pages

import (
	"html/template"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
)

// notice is a page with one message and at most one button.
type notice struct {
	Title       string
	Text        string
	ButtonLabel string
	// ButtonURL is typed, because html/template would refuse the app's URL scheme in a string.
	ButtonURL template.URL
	Hint      string
}

const openOnPhoneHint = "Nothing happened? Open this link on the phone that has Dogear installed."

func (s *Site) showActivationLink(c *gin.Context) {
	s.renderAppLink(c, "activate?token="+url.QueryEscape(c.Query("token")),
		"Activate your account", "You're one tap from buying and selling textbooks on campus.")
}

func (s *Site) showResetLink(c *gin.Context) {
	s.renderAppLink(c, "reset-password?token="+url.QueryEscape(c.Query("token")),
		"Choose a new password", "Continue in the app to set your password.")
}

// showListingLink reads nothing, so the page is the same whether or not the listing exists.
func (s *Site) showListingLink(c *gin.Context) {
	s.renderAppLink(c, "l/"+url.PathEscape(c.Param("id")),
		"See this book in Dogear", "Listings are only for students. Sign in with your university e-mail to see this one.")
}

// renderAppLink takes a target whose user input is already URL-escaped.
func (s *Site) renderAppLink(c *gin.Context, target, title, text string) {
	s.renderPage(c, http.StatusOK, "notice", notice{
		Title:       title,
		Text:        text,
		ButtonLabel: "Open Dogear",
		ButtonURL:   template.URL(s.appLinkPrefix + target),
		Hint:        openOnPhoneHint,
	})
}
