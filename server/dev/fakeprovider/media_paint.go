package fakeprovider

import (
	"image"
	"image/color"
	"math"
	"math/rand/v2"
	"regexp"

	"github.com/disintegration/imaging"
)

const ridgeCount = 5

type rgb [3]float64

// palette colours a landscape whose prompt matches keywords.
type palette struct {
	keywords                     *regexp.Regexp
	sky, horizon, sun, far, near rgb
	hasStars                     bool
}

var palettes = []palette{
	{regexp.MustCompile(`(?i)night|moon|star`), rgb{12, 16, 56}, rgb{88, 96, 190}, rgb{240, 244, 255}, rgb{66, 70, 156}, rgb{8, 10, 34}, true},
	{regexp.MustCompile(`(?i)dusk|sunset|evening`), rgb{98, 48, 200}, rgb{255, 170, 140}, rgb{255, 240, 226}, rgb{172, 92, 190}, rgb{38, 14, 86}, true},
	{regexp.MustCompile(`(?i)desert|sunrise|autumn`), rgb{248, 108, 128}, rgb{255, 220, 150}, rgb{255, 250, 232}, rgb{240, 128, 96}, rgb{84, 10, 40}, false},
	{regexp.MustCompile(`(?i)forest|valley|spring`), rgb{56, 176, 244}, rgb{226, 246, 240}, rgb{255, 255, 244}, rgb{104, 194, 180}, rgb{10, 62, 58}, false},
	{regexp.MustCompile(`(?i)snow|winter|\bice\b`), rgb{108, 146, 222}, rgb{252, 226, 232}, rgb{255, 255, 255}, rgb{214, 216, 246}, rgb{44, 66, 128}, false},
	{regexp.MustCompile(`(?i)\bsea\b|ocean|island`), rgb{14, 110, 150}, rgb{255, 224, 168}, rgb{255, 248, 220}, rgb{76, 170, 176}, rgb{6, 40, 76}, false},
}

func choosePalette(prompt string, random *rand.Rand) palette {
	for _, candidate := range palettes {
		if candidate.keywords.MatchString(prompt) {
			return candidate
		}
	}
	return palettes[random.IntN(len(palettes))]
}

// paintLandscape draws a sky, a sun and misty ridges, all chosen by prompt.
func paintLandscape(prompt string, size image.Point) image.Image {
	random := createRandom(prompt)
	colors := choosePalette(prompt, random)
	width, height := float64(size.X), float64(size.Y)
	sunX, sunY := width*(0.25+0.5*random.Float64()), height*(0.24+0.12*random.Float64())
	sunRadius := min(width, height) * (0.08 + 0.04*random.Float64())
	var ridges [ridgeCount][]float64
	for index := range ridges {
		ridges[index] = createRidge(random, size, index)
	}

	picture := image.NewNRGBA(image.Rectangle{Max: size})
	for row := range size.Y {
		y := float64(row)
		sky := mixColors(colors.sky, colors.horizon, y/(0.58*height))
		for column := range size.X {
			sunDistance := math.Hypot(float64(column)-sunX, y-sunY)
			pixel := mixColors(sky, colors.sun, 0.45*sunRadius*sunRadius/(sunDistance*sunDistance+1))
			pixel = mixColors(pixel, colors.sun, sunRadius-sunDistance)
			if colors.hasStars && random.IntN(2500) == 0 {
				pixel = mixColors(pixel, colors.sun, 1-y/(0.4*height))
			}
			for index, ridge := range ridges {
				if depth := y - ridge[column]; depth > 0 {
					nearness := float64(index) / (ridgeCount - 1)
					land := mixColors(mixColors(colors.far, colors.near, nearness), colors.horizon, 1.6*(1-nearness)*depth/height)
					pixel = mixColors(pixel, land, depth)
				}
			}
			picture.SetNRGBA(column, row, pixel.convertToNRGBA())
		}
	}
	return picture
}

// createRidge returns the row of a ridge in each column. A higher index is nearer and smoother.
func createRidge(random *rand.Rand, size image.Point, index int) []float64 {
	height := float64(size.Y)
	rows := make([]float64, size.X)
	amplitude, frequency := height*(0.15-0.022*float64(index)), (3+2*random.Float64())/1024
	for range 5 {
		phase := random.Float64() * math.Pi
		for column := range rows {
			rows[column] += amplitude * (math.Abs(math.Sin(float64(column)*frequency+phase)) - 0.6)
		}
		amplitude, frequency = amplitude*(0.46-0.05*float64(index)), frequency*2.1
	}
	for column := range rows {
		rows[column] += height * (0.48 + 0.1*float64(index))
	}
	return rows
}

// recolorImage crops source to size and maps its brightness to the palette of prompt.
func recolorImage(source image.Image, prompt string, size image.Point) image.Image {
	colors := choosePalette(prompt, createRandom(prompt))
	cropped := imaging.Fill(source, size.X, size.Y, imaging.Center, imaging.Linear)
	return imaging.AdjustFunc(cropped, func(pixel color.NRGBA) color.NRGBA {
		brightness := float64(color.GrayModel.Convert(pixel).(color.Gray).Y) / 255
		shadow := mixColors(colors.near, colors.far, brightness/0.55)
		return mixColors(shadow, colors.sun, (brightness-0.55)/0.45).convertToNRGBA()
	})
}

// mixColors interpolates by ratio, which it clamps to [0, 1].
func mixColors(from, to rgb, ratio float64) rgb {
	ratio = min(max(ratio, 0), 1)
	return rgb{from[0] + (to[0]-from[0])*ratio, from[1] + (to[1]-from[1])*ratio, from[2] + (to[2]-from[2])*ratio}
}

func (c rgb) convertToNRGBA() color.NRGBA {
	return color.NRGBA{R: uint8(c[0]), G: uint8(c[1]), B: uint8(c[2]), A: 255}
}
