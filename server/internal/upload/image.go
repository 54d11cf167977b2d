package upload

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"runtime"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"medley/server/api"
	"medley/server/internal/apperror"
)

const (
	maxPixels     = 50_000_000
	maxEdge       = 1568 // Providers downscale anything larger.
	thumbnailEdge = 640
	jpegQuality   = 85
)

// decodeSlots bounds the memory of decoded images, which take up to four bytes per pixel.
var decodeSlots = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))

// CreateThumbnail returns a small JPEG of the image in content.
func CreateThumbnail(ctx context.Context, content []byte) ([]byte, error) {
	_, thumbnail, err := normalizeImage(ctx, content, thumbnailEdge)
	return thumbnail, err
}

// normalizeImage re-encodes content as an upright JPEG within edgeLimit pixels, which drops all metadata.
func normalizeImage(ctx context.Context, content []byte, edgeLimit int) (File, []byte, error) {
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return File{}, nil, apperror.New(api.ErrorCodeUnsupportedFormat, "image is corrupt: %v", err)
	}
	if header.Width*header.Height > maxPixels {
		return File{}, nil, apperror.New(api.ErrorCodePayloadTooLarge,
			"image must have at most %d pixels, got %d x %d", maxPixels, header.Width, header.Height)
	}

	if err := decodeSlots.Acquire(ctx, 1); err != nil {
		return File{}, nil, fmt.Errorf("wait for image decoder: %w", err)
	}
	defer decodeSlots.Release(1)
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return File{}, nil, apperror.New(api.ErrorCodeUnsupportedFormat, "image is corrupt: %v", err)
	}
	scaled := imaging.Fit(decoded, edgeLimit, edgeLimit, imaging.CatmullRom)
	width, height := scaled.Bounds().Dx(), scaled.Bounds().Dy()
	// JPEG has no alpha channel; without a background, transparent pixels would turn black.
	opaque := imaging.Overlay(imaging.New(width, height, color.White), scaled, image.Point{}, 1)

	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, opaque, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return File{}, nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return File{Kind: KindImage, ContentType: "image/jpeg", Width: width, Height: height}, encoded.Bytes(), nil
}
