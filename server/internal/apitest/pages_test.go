package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/testenv"
)

func getWebPage(env *testenv.Env, path string) string {
	return string(env.Anonymous.Get(path).RequireStatus(http.StatusOK).Body)
}

func TestEveryWebPageIsPublicAndRestrictsTheBrowser(t *testing.T) {
	env := testenv.Start(t)

	for _, path := range []string{"/activate", "/reset-password", "/l/1", "/terms", "/privacy", "/delete-account"} {
		page := env.Anonymous.Get(path).RequireStatus(http.StatusOK)

		assert.Contains(t, page.Header.Get("Content-Security-Policy"), "default-src 'none'", path)
		assert.Equal(t, "no-referrer", page.Header.Get("Referrer-Policy"), path)
		assert.Equal(t, "no-store", page.Header.Get("Cache-Control"), path)
		assert.Contains(t, string(page.Body), "mailto:support@example.edu", path)
	}
}

func TestTheStylesheetIsServed(t *testing.T) {
	env := testenv.Start(t)

	response := env.Anonymous.Get("/static/style.css").RequireStatus(http.StatusOK)

	assert.Contains(t, response.Header.Get("Content-Type"), "text/css")
}

func TestALinkPageOpensItsTargetInTheApp(t *testing.T) {
	env := testenv.Start(t)

	for _, target := range []string{"activate?token=ABC", "reset-password?token=ABC", "l/" + uuid.NewString()} {
		assert.Contains(t, getWebPage(env, "/"+target), `href="dogear://`+target+`"`)
	}
}

func TestTheAppLinkPrefixCanBeARelativePath(t *testing.T) {
	env := testenv.Start(t, func(_ *config.Config, options *app.Options) { options.AppLinkPrefix = "/open/" })

	assert.Contains(t, getWebPage(env, "/activate?token=ABC"), `href="/open/activate?token=ABC"`)
}

func TestMarkupInALinkStaysEscaped(t *testing.T) {
	env := testenv.Start(t)

	assert.Contains(t, getWebPage(env, "/activate?token=%22%3E%3Cb%3E%26"), `href="dogear://activate?token=%22%3E%3Cb%3E%26"`)
	assert.Contains(t, getWebPage(env, "/l/%22%3E%3Cb%3E"), `href="dogear://l/%22%3E%3Cb%3E"`)
}

func TestASharedLinkDoesNotRevealWhetherItsListingExists(t *testing.T) {
	env := testenv.Start(t)
	knownID, unknownID := env.CreateListing(env.CreateStudent("Maya"), testenv.Listing{}).String(), uuid.NewString()

	known, unknown := getWebPage(env, "/l/"+knownID), getWebPage(env, "/l/"+unknownID)

	assert.Equal(t, unknown, strings.ReplaceAll(known, knownID, unknownID))
}

func TestTheAppleAssociationNamesTheAppAndItsPaths(t *testing.T) {
	env := testenv.Start(t, func(settings *config.Config, _ *app.Options) { settings.IOSAppID = "TEAM123456.app.dogear.mobile" })

	assert.JSONEq(t, `{"applinks": {"details": [{
		"appIDs": ["TEAM123456.app.dogear.mobile"],
		"components": [{"/": "/activate"}, {"/": "/reset-password"}, {"/": "/l/*"}]
	}]}}`, getWebPage(env, "/.well-known/apple-app-site-association"))
}

func TestTheAndroidAssetLinksNameTheAppAndItsCertificates(t *testing.T) {
	env := testenv.Start(t, func(settings *config.Config, _ *app.Options) { settings.AndroidCertFingerprints = []string{"AB:CD"} })

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.dogear.mobile", "sha256_cert_fingerprints": ["AB:CD"]}
	}]`, getWebPage(env, "/.well-known/assetlinks.json"))
}

func TestTheAssociationFilesNameNoAppUntilOneIsConfigured(t *testing.T) {
	env := testenv.Start(t)

	assert.JSONEq(t, `{"applinks": {"details": []}}`, getWebPage(env, "/.well-known/apple-app-site-association"))
	assert.JSONEq(t, `[]`, getWebPage(env, "/.well-known/assetlinks.json"))
}
