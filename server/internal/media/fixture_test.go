package media

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

func encodeTestJPEG(t *testing.T, source image.Image) []byte {
	t.Helper()
	content, err := encodeJPEG(source, 90)
	require.NoError(t, err)
	return content
}

func encodeTestPNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, source))
	return content.Bytes()
}

// addExif inserts an EXIF segment with an orientation, followed by trailer.
func addExif(content []byte, order binary.AppendByteOrder, orientation int, trailer string) []byte {
	payload := []byte("Exif\x00\x00MM")
	if order == binary.LittleEndian {
		payload = []byte("Exif\x00\x00II")
	}
	payload = order.AppendUint16(order.AppendUint32(order.AppendUint16(payload, 42), 8), 1)
	payload = order.AppendUint32(order.AppendUint16(order.AppendUint16(payload, 0x0112), 3), 1)
	payload = append(order.AppendUint16(payload, uint16(orientation)), "\x00\x00\x00\x00\x00\x00"+trailer...)
	segment := binary.BigEndian.AppendUint16([]byte{markerPrefix, markerExif}, uint16(len(payload)+2))
	return slices.Concat(content[:2], segment, payload, content[2:])
}

// declareJPEG returns a tiny JPEG whose frame header has another marker and size.
func declareJPEG(t *testing.T, marker byte, width, height uint16) []byte {
	t.Helper()
	content := encodeTestJPEG(t, image.NewRGBA(image.Rect(0, 0, 8, 8)))
	_, frame, _ := bytes.Cut(content, []byte{markerPrefix, markerBaselineFrame})
	content[len(content)-len(frame)-1] = marker
	binary.BigEndian.PutUint16(frame[3:], height)
	binary.BigEndian.PutUint16(frame[5:], width)
	return content
}

// declarePNG returns a tiny PNG whose header has another size and bit depth.
func declarePNG(t *testing.T, bitDepth byte, width, height uint32) []byte {
	t.Helper()
	content := encodeTestPNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8)))
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	content[24] = bitDepth
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

func convertContent(t *testing.T, content []byte) map[Size][]byte {
	t.Helper()
	jpegs, err := newConverter().convertFile(t.Context(), bytes.NewReader(content))
	require.NoError(t, err)
	require.Len(t, jpegs, 2)
	return jpegs
}

func decodeTestJPEG(t *testing.T, content []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

func getBrightness(source image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y
}
