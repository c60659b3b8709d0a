package pages

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// serveAppleAssociation lists the paths that open the app. app.config.js has the same for Android.
func (s *Site) serveAppleAssociation(c *gin.Context) {
	details := []gin.H{}
	if s.config.IOSAppID != "" {
		details = append(details, gin.H{
			"appIDs":     []string{s.config.IOSAppID},
			"components": []gin.H{{"/": "/activate"}, {"/": "/reset-password"}, {"/": "/l/*"}},
		})
	}
	c.JSON(http.StatusOK, gin.H{"applinks": gin.H{"details": details}})
}

func (s *Site) serveAndroidAssetLinks(c *gin.Context) {
	statements := []gin.H{}
	if len(s.config.AndroidCertFingerprints) > 0 {
		statements = append(statements, gin.H{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": gin.H{
				"namespace":                "android_app",
				"package_name":             s.config.AndroidPackage,
				"sha256_cert_fingerprints": s.config.AndroidCertFingerprints,
			},
		})
	}
	c.JSON(http.StatusOK, statements)
}
