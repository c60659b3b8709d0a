package media

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"math"

	"github.com/disintegration/imaging"
	"golang.org/x/image/draw"
)

const (
	fullSideLength = 1600
	fullQuality    = 82
	// maxThumbnailBytes keeps a page of 20 thumbnails and its JSON under 600 KB.
	maxThumbnailBytes = 28_000
)

// thumbnailSteps are tried in order until one fits maxThumbnailBytes. A card is 170 points wide, so
// the shorter side goes from 2.5 down to 2 pixels per point.
var thumbnailSteps = []struct {
	shortSideLength int
	qualities       []int
}{
	{425, []int{80, 70, 60}},
	{340, []int{65, 50, 35, 20}},
}

// orientationTransforms turn an image with an EXIF orientation upright.
var orientationTransforms = map[int]func(image.Image) *image.NRGBA{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
	5: imaging.Transpose, 6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

func renderSizes(decoded image.Image, orientation int) (map[Size][]byte, error) {
	size := decoded.Bounds().Size()
	full := shrinkImage(decoded, fullSideLength/float64(max(size.X, size.Y)), draw.ApproxBiLinear)
	if transform, isNeeded := orientationTransforms[orientation]; isNeeded {
		// An opaque NRGBA has the pixels of an RGBA, for which the encoder has a fast path.
		full = (*image.RGBA)(transform(full))
	}
	fullJPEG, err := encodeJPEG(full, fullQuality)
	if err != nil {
		return nil, err
	}
	thumbnailJPEG, err := renderThumbnail(full)
	return map[Size][]byte{SizeFull: fullJPEG, SizeThumbnail: thumbnailJPEG}, err
}

func renderThumbnail(full *image.RGBA) (encoded []byte, err error) {
	size := full.Bounds().Size()
	// Half of the longer side limits a panorama.
	shortSideLength := max(min(size.X, size.Y), max(size.X, size.Y)/2)
	for _, step := range thumbnailSteps {
		thumbnail := shrinkImage(full, float64(step.shortSideLength)/float64(shortSideLength), draw.CatmullRom)
		for _, quality := range step.qualities {
			if encoded, err = encodeJPEG(thumbnail, quality); err != nil || len(encoded) <= maxThumbnailBytes {
				return encoded, err
			}
		}
	}
	return encoded, nil
}

// shrinkImage scales source by factor, never up, onto white. It halves first, which averages every
// pixel on one goroutine; a kernel on a full-size photo would allocate hundreds of megabytes.
func shrinkImage(source image.Image, factor float64, scaler draw.Scaler) *image.RGBA {
	scaleLength := func(length int) int { return max(1, int(math.Round(float64(length)*min(factor, 1)))) }
	target := image.Pt(scaleLength(source.Bounds().Dx()), scaleLength(source.Bounds().Dy()))
	for ; factor < 0.5; factor *= 2 {
		source = scaleOntoWhite(source, source.Bounds().Size().Add(image.Pt(1, 1)).Div(2), draw.ApproxBiLinear)
	}
	return scaleOntoWhite(source, target, scaler)
}

func scaleOntoWhite(source image.Image, size image.Point, scaler draw.Scaler) *image.RGBA {
	result := image.NewRGBA(image.Rectangle{Max: size})
	draw.Draw(result, result.Bounds(), image.White, image.Point{}, draw.Src)
	if size == source.Bounds().Size() {
		draw.Draw(result, result.Bounds(), source, source.Bounds().Min, draw.Over)
	} else {
		scaler.Scale(result, result.Bounds(), source, source.Bounds(), draw.Over, nil)
	}
	return result
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, source, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
