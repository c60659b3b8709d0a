package media

import (
	"bytes"
	"context"
	"encoding/base64"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/propertytest"
)

func TestEveryExifOrientationComesOutUprightInBothSizes(t *testing.T) {
	// The stored corner that is the upright photo's top left, from the EXIF standard.
	corners := map[int]image.Point{1: {0, 0}, 2: {1, 0}, 3: {1, 1}, 4: {0, 1}, 5: {0, 0}, 6: {0, 1}, 7: {1, 1}, 8: {1, 0}}
	for orientation, corner := range corners {
		size := image.Pt(40, 80)
		if orientation >= 5 {
			size = image.Pt(80, 40)
		}
		stored := image.NewGray(image.Rectangle{Max: size})
		quadrant := image.Rectangle{Max: size.Div(2)}.Add(image.Pt(corner.X*size.X/2, corner.Y*size.Y/2))
		draw.Draw(stored, quadrant, image.White, image.Point{}, draw.Src)

		for _, order := range []binary.AppendByteOrder{binary.BigEndian, binary.LittleEndian} {
			for _, content := range convertContent(t, addExif(encodeTestJPEG(t, stored), order, orientation, "")) {
				upright := decodeTestJPEG(t, content)
				assert.Equal(t, image.Pt(40, 80), upright.Bounds().Size(), "orientation %d", orientation)
				assert.Greater(t, getBrightness(upright, 10, 20), uint8(200), "orientation %d", orientation)
			}
		}
	}
}

func TestMetadataIsNotKept(t *testing.T) {
	original := addExif(encodeTestJPEG(t, image.NewGray(image.Rect(0, 0, 8, 8))), binary.BigEndian, 1, "GPS 33.42N")

	for _, content := range convertContent(t, original) {
		assert.NotContains(t, string(content), "Exif")
		assert.NotContains(t, string(content), "GPS")
	}
}

func TestTransparencyBecomesWhite(t *testing.T) {
	for _, transparent := range []image.Image{
		image.NewNRGBA(image.Rect(0, 0, 8, 8)),
		image.NewNRGBA64(image.Rect(0, 0, 3300, 8)),
		image.NewPaletted(image.Rect(0, 0, 1700, 8), color.Palette{color.Transparent}),
	} {
		for _, content := range convertContent(t, encodeTestPNG(t, transparent)) {
			assert.Greater(t, getBrightness(decodeTestJPEG(t, content), 0, 0), uint8(250))
		}
	}
}

func TestAWebPIsAccepted(t *testing.T) {
	content, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	assert.Equal(t, image.Pt(1, 1), decodeTestJPEG(t, convertContent(t, content)[SizeFull]).Bounds().Size())
}

func TestPhotosAreScaledDownButNeverUp(t *testing.T) {
	for _, sizes := range []struct{ original, full, thumbnail image.Point }{
		{image.Pt(3300, 2475), image.Pt(1600, 1200), image.Pt(567, 425)},
		{image.Pt(300, 400), image.Pt(300, 400), image.Pt(300, 400)},
		{image.Pt(1, 9000), image.Pt(1, 1600), image.Pt(1, 850)},
	} {
		jpegs := convertContent(t, encodeTestJPEG(t, image.NewGray(image.Rectangle{Max: sizes.original})))

		assert.Equal(t, sizes.full, decodeTestJPEG(t, jpegs[SizeFull]).Bounds().Size())
		assert.Equal(t, sizes.thumbnail, decodeTestJPEG(t, jpegs[SizeThumbnail]).Bounds().Size())
	}
}

func TestTheThumbnailOfADetailedPhotoFitsItsByteLimitAtTwoPixelsPerPoint(t *testing.T) {
	noise := image.NewGray(image.Rect(0, 0, 600, 800))
	_, err := rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	require.NoError(t, err)

	thumbnail := convertContent(t, encodeTestJPEG(t, noise))[SizeThumbnail]

	assert.LessOrEqual(t, len(thumbnail), maxThumbnailBytes)
	assert.GreaterOrEqual(t, decodeTestJPEG(t, thumbnail).Bounds().Dx(), 340)
}

func TestUnreadableFilesAreRefused(t *testing.T) {
	valid := encodeTestJPEG(t, image.NewGray(image.Rect(0, 0, 400, 400)))
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, image.NewGray(image.Rect(0, 0, 8, 8)), nil))

	for name, content := range map[string][]byte{
		"empty": nil, "text": []byte("not a photo"), "truncated": valid[:len(valid)/2], "GIF": gifContent.Bytes(),
		"zero width": declareJPEG(t, markerBaselineFrame, 0, 8),
	} {
		_, err := newConverter().convertFile(t.Context(), bytes.NewReader(content))
		assert.ErrorIs(t, err, errInvalidPhoto, name)
	}
}

func TestAPhotoThatWouldTakeTooMuchMemoryIsRefusedBeforeDecoding(t *testing.T) {
	for name, content := range map[string][]byte{
		"over 50 megapixels":        declareJPEG(t, markerBaselineFrame, 10_000, 5_001),
		"huge PNG":                  declarePNG(t, 8, 100_000, 100_000),
		"one long row":              declarePNG(t, 8, 40_000_000, 1),
		"progressive 50 megapixels": declareJPEG(t, markerProgressiveFrame, 10_000, 5_000),
		"16-bit 50 megapixels":      declarePNG(t, 16, 10_000, 5_000),
	} {
		_, err := newConverter().convertFile(t.Context(), bytes.NewReader(content))
		assert.ErrorIs(t, err, errTooManyPixels, name)
	}
}

func TestOrdinaryLargePhotosFitTheMemoryBudget(t *testing.T) {
	for name, content := range map[string][]byte{
		"baseline 50 megapixels":    declareJPEG(t, markerBaselineFrame, 10_000, 5_000),
		"8-bit 50 megapixels":       declarePNG(t, 8, 10_000, 5_000),
		"progressive 24 megapixels": declareJPEG(t, markerProgressiveFrame, 6_000, 4_000),
		"16-bit 24 megapixels":      declarePNG(t, 16, 6_000, 4_000),
	} {
		config, format, err := image.DecodeConfig(bytes.NewReader(content))
		require.NoError(t, err)
		header, err := readHeader(content, format, config)
		require.NoError(t, err)
		assert.LessOrEqual(t, estimateMemory(config, header), int64(memoryBudgetBytes), name)
	}
}

func TestAProgressiveJPEGWithTooManyScansIsRefused(t *testing.T) {
	scans := bytes.Repeat([]byte{markerPrefix, markerStartOfScan}, maxScanCount)

	_, err := readHeader(append(declareJPEG(t, markerProgressiveFrame, 8, 8), scans...), "jpeg", image.Config{})

	assert.ErrorIs(t, err, errInvalidPhoto)
}

func TestAConversionWaitsForMemoryUntilItsRequestEnds(t *testing.T) {
	converter := newConverter()
	require.True(t, converter.memory.TryAcquire(memoryBudgetBytes))
	content := encodeTestJPEG(t, image.NewGray(image.Rect(0, 0, 8, 8)))
	ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
	defer cancel()

	_, err := converter.convertFile(ctx, bytes.NewReader(content))

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestACorruptHeaderGivesAPhotoOrAClientError(t *testing.T) {
	original := addExif(encodeTestJPEG(t, image.NewRGBA(image.Rect(0, 0, 8, 8))), binary.LittleEndian, 6, "")
	propertytest.Check(t, func(property *rapid.T) {
		content := bytes.Clone(original)
		for index, value := range rapid.MapOfN(rapid.IntRange(2, 60), rapid.Byte(), 1, 4).Draw(property, "changes") {
			content[index] = value
		}

		if _, err := newConverter().convertFile(t.Context(), bytes.NewReader(content)); err != nil {
			assert.Contains(property, []error{errInvalidPhoto, errTooManyPixels}, err)
		}
	})
}
