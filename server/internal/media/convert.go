package media

import (
	"bufio"
	"bytes"
	"context"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the decoder.
	_ "image/png"  // Registers the decoder.
	"io"
	"math"
	"runtime"
	"runtime/debug"
	"slices"

	_ "golang.org/x/image/webp" // Registers the decoder.
	"golang.org/x/sync/semaphore"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

const (
	maxPixelCount = 50_000_000
	// maxSideLength bounds the decoders' row buffers, which the memory estimate leaves out.
	maxSideLength = 20_000

	// memoryBudgetBytes is shared by all running conversions. It fits one 50-megapixel photo.
	memoryBudgetBytes = 300 << 20
	// largeConversionBytes is above the estimate for the app's own 1600-pixel uploads.
	largeConversionBytes = 64 << 20
	// processorsPerConversion leaves most of the CPU to other requests.
	processorsPerConversion = 4
)

// ErrFileTooLarge is the error for an upload of over 15 MB.
var ErrFileTooLarge = apperror.New(apitypes.ErrorCodePhotoTooLarge, "Choose a photo under 15 MB.")

var (
	errInvalidPhoto  = apperror.New(apitypes.ErrorCodePhotoInvalid, "We couldn't read that photo. Choose a JPEG, PNG or WebP.")
	errTooManyPixels = apperror.New(apitypes.ErrorCodePhotoTooLarge, "That photo is too large. Choose a smaller one.")

	// A dependency registers more decoders, whose memory use is not estimated.
	acceptedFormats = []string{"jpeg", "png", "webp"}
)

// converter bounds the CPU and memory that conversions use together.
type converter struct {
	workers *semaphore.Weighted
	memory  *semaphore.Weighted
}

func newConverter() *converter {
	return &converter{
		workers: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/processorsPerConversion))),
		memory:  semaphore.NewWeighted(memoryBudgetBytes),
	}
}

// convertFile returns an upright JPEG without metadata in each size. It checks the header first, so
// that a refusal does not wait for a worker.
func (c *converter) convertFile(ctx context.Context, file io.ReaderAt) (map[Size][]byte, error) {
	config, format, err := image.DecodeConfig(bufio.NewReader(io.NewSectionReader(file, 0, math.MaxInt64)))
	if err != nil || !slices.Contains(acceptedFormats, format) || config.Width <= 0 || config.Height <= 0 {
		return nil, errInvalidPhoto
	}
	if max(config.Width, config.Height) > maxSideLength || config.Width*config.Height > maxPixelCount {
		return nil, errTooManyPixels
	}

	if err := c.workers.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer c.workers.Release(1)
	content, err := io.ReadAll(io.NewSectionReader(file, 0, MaxFileBytes))
	if err != nil {
		return nil, fmt.Errorf("read upload buffer: %w", err)
	}
	header, err := readHeader(content, format, config)
	if err != nil {
		return nil, err
	}

	memoryBytes := estimateMemory(config, header)
	if memoryBytes > memoryBudgetBytes {
		return nil, errTooManyPixels
	}
	if err := c.memory.Acquire(ctx, memoryBytes); err != nil {
		return nil, err
	}
	defer c.memory.Release(memoryBytes)
	if memoryBytes > largeConversionBytes {
		// The collector would otherwise keep these pixels while the next photo is decoded.
		defer debug.FreeOSMemory()
	}
	decoded, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, errInvalidPhoto
	}
	return renderSizes(decoded, header.orientation)
}

func estimateMemory(config image.Config, header header) int64 {
	// Repeated halving allocates 4 bytes for each of 1/4 + 1/16 + … of the pixels.
	const halvingBytesPerPixel = 4.0 / 3
	const outputBytes = 32 << 20
	return int64(float64(config.Width*config.Height)*(header.decodeBytesPerPixel+halvingBytesPerPixel)) + outputBytes
}
