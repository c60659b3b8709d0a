// Package pages serves the web pages: link targets, terms, privacy notice and account deletion.
package pages

import (
	"embed"
	"fmt"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"dogear/server/internal/account"
	"dogear/server/internal/config"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
	"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

//go:embed templates static
var files embed.FS

// Site holds what the pages need.
type Site struct {
	config        config.Config
	appLinkPrefix string
	accounts      *account.Service
	templates     *template.Template
}

// NewSite returns a Site whose buttons open the app through links that start with appLinkPrefix.
func NewSite(settings config.Config, appLinkPrefix string, accounts *account.Service) (*Site, error) {
	templates, err := template.New("").Funcs(template.FuncMap{
		"getSupportEmail":     func() string { return settings.SupportEmail },
		"getUniversityDomain": func() string { return settings.UniversityDomain },
	}).ParseFS(files, "templates/*.gohtml")
	if err != nil {
		return nil, fmt.Errorf("parse page templates: %w", err)
	}
	return &Site{config: settings, appLinkPrefix: appLinkPrefix, accounts: accounts, templates: templates}, nil
}

// RegisterRoutes adds every page to router. No GET changes anything, because mail scanners follow links.
func (s *Site) RegisterRoutes(router gin.IRouter) {
	pages := router.Group("", setSecurityHeaders)
	pages.GET("/static/:name", serveStaticFile)
	pages.GET("/.well-known/apple-app-site-association", s.serveAppleAssociation)
	pages.GET("/.well-known/assetlinks.json", s.serveAndroidAssetLinks)

	pages.GET("/activate", s.showActivationLink)
	pages.GET("/reset-password", s.showResetLink)
	pages.GET("/l/:id", s.showListingLink)
	pages.GET("/terms", func(c *gin.Context) { s.renderPage(c, http.StatusOK, "terms", nil) })
	pages.GET("/privacy", func(c *gin.Context) { s.renderPage(c, http.StatusOK, "privacy", nil) })

	pages.GET("/delete-account", s.showDeletionForm)
	pages.POST("/delete-account", limitFormSize, s.requestDeletion)
	pages.GET("/delete-account/confirm", s.showDeletionConfirmation)
	pages.POST("/delete-account/confirm", limitFormSize, s.confirmDeletion)
}

func (s *Site) renderPage(c *gin.Context, status int, name string, data any) {
	c.Render(status, render.HTML{Template: s.templates, Name: name + ".gohtml", Data: data})
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	// The URLs of link pages hold tokens.
	c.Header("Referrer-Policy", "no-referrer")
}

func serveStaticFile(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(c.Writer, c.Request, files, "static/"+c.Param("name"))
}
