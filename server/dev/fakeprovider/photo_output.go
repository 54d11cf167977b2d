package fakeprovider

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"image"
	"image/color"
	"log/slog"
	"net/http"
	"os/exec"

	"github.com/disintegration/imaging"

	"medley/server/api"
)

//go:embed recognize-text.cjs
var recognitionScript string

var (
	colorNames = []string{"black", "grey", "white", "red", "orange", "yellow", "green", "teal", "blue", "sky blue", "purple", "brown"}
	colors     = color.Palette{
		color.Gray{Y: 20}, color.Gray{Y: 128}, color.Gray{Y: 240},
		color.RGBA{210, 40, 40, 255}, color.RGBA{240, 140, 40, 255}, color.RGBA{240, 220, 70, 255},
		color.RGBA{60, 150, 60, 255}, color.RGBA{20, 120, 115, 255}, color.RGBA{40, 80, 200, 255},
		color.RGBA{130, 200, 245, 255}, color.RGBA{140, 60, 190, 255}, color.RGBA{120, 80, 45, 255},
	}
)

// transcribeImage runs tesseract.js, which Node resolves from the project's node_modules.
func transcribeImage(ctx context.Context, content []byte) Script {
	command := exec.CommandContext(ctx, "node", "--eval", recognitionScript)
	command.Stdin = bytes.NewReader(content)
	text, err := command.Output()
	if err != nil {
		slog.Error("tesseract.js failed; run npm ci", "error", err)
		return Script{HTTPStatus: http.StatusBadRequest}
	}
	return createJSONScript(object{"text": string(text)})
}

// analyzeImage describes the colours of an image, which is all that it can recognize.
func analyzeImage(content []byte) Script {
	decoded, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return Script{HTTPStatus: http.StatusBadRequest}
	}
	grid := imaging.Resize(decoded, 3, 3, imaging.Box)
	getColorName := func(row int) string { return colorNames[colors.Index(grid.At(1, row))] }
	top, centre, bottom := getColorName(0), getColorName(1), getColorName(2)
	return createJSONScript(object{
		"summary": fmt.Sprintf("A photo that is mostly %s at the top and %s at the bottom.", top, bottom),
		"labels": []api.PhotoLabel{
			{Category: api.PhotoLabelCategoryPlace, Description: fmt.Sprintf("A scene with a %s background", top)},
			{Category: api.PhotoLabelCategoryObject, Description: fmt.Sprintf("Something %s in the centre", centre)},
			{Category: api.PhotoLabelCategoryObject, Description: fmt.Sprintf("Something %s in the foreground", bottom)},
		},
	})
}
