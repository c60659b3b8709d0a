package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/media"
	"dogear/server/internal/testenv"
)

func requirePhotoIsNotFound(market marketFixture, key string) {
	market.Anonymous.Get("/media/" + key).RequireError(apitypes.ErrorCodeNotFound)
	market.Anonymous.Get("/media/" + key + "/thumbnail").RequireError(apitypes.ErrorCodeNotFound)
}

func TestAnUploadedPhotoIsServedAsAnImmutableJPEGWithoutASession(t *testing.T) {
	market := startMarket(t)
	key := market.seller.UploadPhoto()

	for _, path := range []string{"/media/" + key, "/media/" + key + "/thumbnail"} {
		response := market.Anonymous.Get(path).RequireStatus(http.StatusOK)
		_, err := jpeg.Decode(bytes.NewReader(response.Body))
		assert.NoError(t, err)
		assert.Equal(t, "private, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
	}
}

func TestAnUnknownPhotoKeyIsNotFound(t *testing.T) {
	market := startMarket(t)

	for _, key := range []string{"x", strings.Repeat("0", 32)} {
		requirePhotoIsNotFound(market, key)
	}
}

func TestARefusedUploadStoresNothing(t *testing.T) {
	market := startMarket(t)
	const formType, partStart = "multipart/form-data; boundary=x", "--x\r\nContent-Disposition: form-data; name="
	postForm := func(contentType, body string) testenv.Response {
		return market.seller.Send(http.MethodPost, "/media", contentType, strings.NewReader(body))
	}

	market.seller.PostPhoto([]byte("text named photo.jpg")).RequireError(apitypes.ErrorCodePhotoInvalid)
	market.seller.PostPhoto(make([]byte, 15<<20+1)).RequireError(apitypes.ErrorCodePhotoTooLarge)
	postForm(formType, partStart+"other\r\n\r\ntext\r\n--x--\r\n").RequireFieldError("file")
	postForm(formType, partStart+"file\r\n\r\ninterrupted").RequireError(apitypes.ErrorCodePhotoInvalid)
	postForm("application/json", "{}").RequireError(apitypes.ErrorCodeMalformedRequest)

	assert.Zero(t, market.CountRows("uploads"))
	assert.Empty(t, market.ListBucketFiles())
}

func TestUploadsAreLimitedPerUser(t *testing.T) {
	market := startMarket(t)
	market.seller.UploadPhoto()
	market.Exec("UPDATE rate_limits SET hit_count = 200 WHERE key LIKE 'upload:%'")

	market.seller.PostPhoto(nil).RequireError(apitypes.ErrorCodeRate)

	assert.NotEmpty(t, market.buyer.UploadPhoto())
}

func TestDeletingAListingDeletesItsPhotos(t *testing.T) {
	market := startMarket(t)
	key := market.seller.UploadPhoto()
	listingID := market.publishListing(testenv.Object{"photoKeys": []string{key}}).ID

	market.seller.Delete(getListingPath(listingID)).RequireStatus(http.StatusNoContent)

	requirePhotoIsNotFound(market, key)
	market.WaitForJobs("photo.delete")
	assert.Empty(t, market.ListBucketFiles())
}

func TestEditingPhotosKeepsTheOrderAndDeletesOnlyTheDroppedOne(t *testing.T) {
	market := startMarket(t)
	keptKey, droppedKey, addedKey := market.seller.UploadPhoto(), market.seller.UploadPhoto(), market.seller.UploadPhoto()
	listingID := market.publishListing(testenv.Object{"photoKeys": []string{keptKey, droppedKey}}).ID

	edited := market.patchListing(listingID, testenv.Object{"photoKeys": []string{addedKey, keptKey}})
	market.WaitForJobs("photo.delete")

	assert.Equal(t, []string{addedKey, keptKey}, edited.PhotoKeys)
	requirePhotoIsNotFound(market, droppedKey)
	market.Anonymous.Get("/media/" + keptKey).RequireStatus(http.StatusOK)
	market.Anonymous.Get("/media/" + addedKey).RequireStatus(http.StatusOK)
}

func TestOnlyUploadsUnclaimedFor24HoursAreDeleted(t *testing.T) {
	market := startMarket(t)
	expiredKey, claimedKey := market.seller.UploadPhoto(), market.seller.UploadPhoto()
	market.publishListing(testenv.Object{"photoKeys": []string{claimedKey}})
	market.Exec("UPDATE uploads SET created_at = created_at - interval '1 hour'")
	recentKey := market.seller.UploadPhoto()
	market.Exec("UPDATE uploads SET created_at = created_at - interval '23 hours'")

	market.RunPeriodicJob("uploads.delete_unclaimed")
	market.WaitForJobs("photo.delete")

	requirePhotoIsNotFound(market, expiredKey)
	market.Anonymous.Get("/media/" + claimedKey).RequireStatus(http.StatusOK)
	market.Anonymous.Get("/media/" + recentKey).RequireStatus(http.StatusOK)
}

func TestFilesOfAnUploadWhoseRowWasNeverStoredAreDeleted(t *testing.T) {
	market := startMarket(t)
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	bucket, err := media.OpenBucket(t.Context(), market.Config.MediaBucketURL)
	require.NoError(t, err)
	defer bucket.Close()
	market.SetUserStatus(market.seller, "suspended")

	_, err = media.NewService(market.DB, bucket).Upload(t.Context(), market.seller.ID, &content)
	require.ErrorIs(t, err, apperror.ErrForbidden)
	require.NotEmpty(t, market.ListBucketFiles())
	market.Clock.Advance(10 * time.Minute)
	market.WaitForJobs("photo.delete")

	assert.Empty(t, market.ListBucketFiles())
}
