package media

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"iter"
)

const (
	markerPrefix           = 0xFF
	markerBaselineFrame    = 0xC0
	markerExtendedFrame    = 0xC1
	markerProgressiveFrame = 0xC2
	markerFirstRestart     = 0xD0
	markerStartOfScan      = 0xDA
	markerExif             = 0xE1

	// maxScanCount bounds decoding time: a scan of a few bytes visits the whole image. Encoders write about 10.
	maxScanCount = 64
)

// header holds what image.DecodeConfig does not report.
type header struct {
	// orientation is the EXIF value, or 0 without one.
	orientation         int
	decodeBytesPerPixel float64
}

// readHeader takes content that image.DecodeConfig has accepted.
func readHeader(content []byte, format string, config image.Config) (header, error) {
	switch format {
	case "jpeg":
		return readJPEGHeader(content, config)
	case "png":
		const bitDepthOffset, interlaceOffset = 24, 28
		bytesPerPixel := 4.0
		if content[bitDepthOffset] == 16 {
			bytesPerPixel *= 2
		}
		// Each pass of an interlaced image is decoded into an image of its own.
		if content[interlaceOffset] != 0 {
			bytesPerPixel *= 2
		}
		return header{decodeBytesPerPixel: bytesPerPixel}, nil
	default:
		const firstChunkOffset = 12
		if isOpaqueAndLossy := bytes.HasPrefix(content[firstChunkOffset:], []byte("VP8 ")); isOpaqueAndLossy {
			return header{decodeBytesPerPixel: 2}, nil
		}
		return header{decodeBytesPerPixel: 8}, nil
	}
}

func readJPEGHeader(content []byte, config image.Config) (header, error) {
	// These values stand when the segments are irregular: four progressive, full-size components.
	result, isProgressive := header{decodeBytesPerPixel: 20}, true
	for marker, payload := range iterateSegments(content) {
		switch marker {
		case markerExif:
			if tiff, isExif := bytes.CutPrefix(payload, []byte("Exif\x00\x00")); isExif {
				result.orientation = readOrientation(tiff)
			}
		case markerBaselineFrame, markerExtendedFrame, markerProgressiveFrame:
			isProgressive = marker == markerProgressiveFrame
			result.decodeBytesPerPixel = computeFrameBytesPerPixel(payload, isProgressive)
		}
	}
	if isProgressive && bytes.Count(content, []byte{markerPrefix, markerStartOfScan}) > maxScanCount {
		return header{}, errInvalidPhoto
	}
	if isConverted := config.ColorModel != color.YCbCrModel && config.ColorModel != color.GrayModel; isConverted {
		result.decodeBytesPerPixel += 4
	}
	return result, nil
}

// iterateSegments yields each marker and payload, up to the first scan or irregular byte.
func iterateSegments(content []byte) iter.Seq2[byte, []byte] {
	return func(yield func(byte, []byte) bool) {
		for rest := content[2:]; len(rest) >= 4 && rest[0] == markerPrefix; {
			marker, end := rest[1], 2+int(binary.BigEndian.Uint16(rest[2:]))
			hasPayload := marker >= markerBaselineFrame && marker < markerFirstRestart ||
				marker > markerStartOfScan && marker < markerPrefix
			if !hasPayload || end < 4 || end > len(rest) || !yield(marker, rest[4:end]) {
				return
			}
			rest = rest[end:]
		}
	}
}

// computeFrameBytesPerPixel counts a byte per component. A progressive decoder also keeps a 4-byte
// coefficient for every sample.
func computeFrameBytesPerPixel(frame []byte, isProgressive bool) float64 {
	const firstSamplingOffset, componentLength = 7, 3
	componentCount, sampleCount, maxSampleCount := 0, 0, 1
	for offset := firstSamplingOffset; offset < len(frame); offset += componentLength {
		samples := int(frame[offset]>>4) * int(frame[offset]&0x0F)
		componentCount, sampleCount, maxSampleCount = componentCount+1, sampleCount+samples, max(maxSampleCount, samples)
	}
	if !isProgressive {
		return float64(componentCount)
	}
	return float64(componentCount) + 4*float64(sampleCount)/float64(maxSampleCount)
}

// readOrientation reads the tag from the first directory of an EXIF segment. The imaging library
// reads it too, but then rotates a full-size copy of the photo.
func readOrientation(tiff []byte) int {
	const headerLength, entryLength, valueOffset, orientationTag = 8, 12, 8, 0x0112
	if len(tiff) < headerLength {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		order = binary.LittleEndian
	}
	directoryOffset := int64(order.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return 0
	}
	entries := tiff[directoryOffset+2:]
	for count := order.Uint16(tiff[directoryOffset:]); count > 0 && len(entries) >= entryLength; count-- {
		if order.Uint16(entries) == orientationTag {
			return int(order.Uint16(entries[valueOffset:]))
		}
		entries = entries[entryLength:]
	}
	return 0
}
