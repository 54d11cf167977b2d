package extract

import (
	"bytes"
	"context"
	"image/jpeg"
	"runtime"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/requests"
	"golang.org/x/sync/errgroup"

	"medley/server/api"
	"medley/server/internal/apperror"
)

const (
	maxPageCount        = 5000
	minPagesPerInstance = 8
	minWrappedLineBytes = 30
	// maxStampCharacters is the most text that a scanner's stamp or a page number adds to a scan.
	maxStampCharacters = 100
	// minScanAreaRatio is the share of a page with little text that images cover in a scan.
	minScanAreaRatio = 0.25
	// minOutlineCount is the number of shapes on a page without text that suggests outlined glyphs.
	minOutlineCount = 20
	renderEdge      = 2000
	renderQuality   = 85
)

// pdfPage is what one page contains.
type pdfPage struct {
	text      string
	isScanned bool
}

// readPDF divides the pages between several instances, because one instance uses one core.
func readPDF(ctx context.Context, file []byte) (Content, error) {
	pageCount, err := countPages(ctx, file)
	if err != nil {
		return Content{}, err
	}
	pages := make([]pdfPage, pageCount)
	var budget characterBudget
	instanceCount := min(pageCount/minPagesPerInstance+1, runtime.GOMAXPROCS(0))
	group, groupCtx := errgroup.WithContext(ctx)
	for firstIndex := range instanceCount {
		group.Go(func() error {
			return withPDF(groupCtx, file, func(pdf pdfFile) (err error) {
				for index := firstIndex; index < pageCount && err == nil; index += instanceCount {
					pages[index], err = pdf.readPage(pdf.getPage(index), &budget)
				}
				return err
			})
		})
	}
	if err := group.Wait(); err != nil {
		return Content{}, err
	}

	content := Content{Format: api.DocumentFormatPdf}
	for index, page := range pages {
		content.Pages = append(content.Pages, page.text)
		if page.isScanned {
			content.ScannedPages = append(content.ScannedPages, index+1)
		}
	}
	return content, nil
}

func countPages(ctx context.Context, file []byte) (pageCount int, err error) {
	err = withPDF(ctx, file, func(pdf pdfFile) error {
		count, err := pdf.instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: pdf.document})
		if err != nil {
			return err
		}
		if pageCount = count.PageCount; pageCount > maxPageCount {
			return apperror.New(api.ErrorCodePayloadTooLarge, "PDF must have at most %d pages, got %d", maxPageCount, pageCount)
		}
		return nil
	})
	return pageCount, err
}

func (f pdfFile) readPage(page requests.Page, budget *characterBudget) (pdfPage, error) {
	text, err := f.readPageText(page)
	if err != nil {
		return pdfPage{}, err
	}
	if err := budget.addText(text); err != nil {
		return pdfPage{}, err
	}
	isScanned, err := f.isScannedPage(page, utf8.RuneCountInString(text))
	return pdfPage{text: joinWrappedLines(text), isScanned: isScanned}, err
}

// joinWrappedLines replaces the line breaks that the page's width put inside a sentence: those
// between a long line without final punctuation and a lower-case letter.
func joinWrappedLines(text string) string {
	var joined strings.Builder
	isWrapped := false
	for index, line := range strings.Split(text, "\n") {
		line = strings.TrimRight(line, " ")
		first, _ := utf8.DecodeRuneInString(line)
		if isWrapped && unicode.IsLower(first) {
			joined.WriteByte(' ')
		} else if index > 0 {
			joined.WriteByte('\n')
		}
		joined.WriteString(line)
		last, _ := utf8.DecodeLastRuneInString(line)
		isWrapped = len(line) >= minWrappedLineBytes && !strings.ContainsRune(".!?:;", last)
	}
	return joined.String()
}

// readPageText copies a page's text in one call. GetPageText would make one call per character.
func (f pdfFile) readPageText(page requests.Page) (string, error) {
	loaded, err := f.instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: page})
	if err != nil {
		return "", err
	}
	count, err := f.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: loaded.TextPage})
	if err != nil {
		return "", err
	}
	text, err := f.instance.FPDFText_GetText(&requests.FPDFText_GetText{TextPage: loaded.TextPage, Count: count.Count})
	if err != nil {
		return "", err
	}
	_, err = f.instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage})
	return strings.TrimSpace(strings.ReplaceAll(text.Text, "\r\n", "\n")), err
}

// isScannedPage reports whether a page shows content that its text layer lacks. A blank page does not.
func (f pdfFile) isScannedPage(page requests.Page, characterCount int) (bool, error) {
	if characterCount > maxStampCharacters {
		return false, nil
	}
	objects, err := f.instance.FPDFPage_CountObjects(&requests.FPDFPage_CountObjects{Page: page})
	if err != nil {
		return false, err
	}
	if characterCount == 0 && objects.Count >= minOutlineCount {
		return true, nil
	}
	imageArea := 0.0
	for objectIndex := range objects.Count {
		area, err := f.measureImageArea(page, objectIndex)
		if err != nil {
			return false, err
		}
		imageArea += area
	}
	size, err := f.instance.GetPageSize(&requests.GetPageSize{Page: page})
	if err != nil {
		return false, err
	}
	return imageArea > 0 && (characterCount == 0 || imageArea >= size.Width*size.Height*minScanAreaRatio), nil
}

// measureImageArea returns the area of an image, or of a form that can contain one, and otherwise 0.
func (f pdfFile) measureImageArea(page requests.Page, objectIndex int) (float64, error) {
	object, err := f.instance.FPDFPage_GetObject(&requests.FPDFPage_GetObject{Page: page, Index: objectIndex})
	if err != nil {
		return 0, err
	}
	kind, err := f.instance.FPDFPageObj_GetType(&requests.FPDFPageObj_GetType{PageObject: object.PageObject})
	if err != nil || kind.Type != enums.FPDF_PAGEOBJ_IMAGE && kind.Type != enums.FPDF_PAGEOBJ_FORM {
		return 0, err
	}
	bounds, err := f.instance.FPDFPageObj_GetBounds(&requests.FPDFPageObj_GetBounds{PageObject: object.PageObject})
	if err != nil {
		return 0, err
	}
	return float64((bounds.Right - bounds.Left) * (bounds.Top - bounds.Bottom)), nil
}

// RenderPages returns a JPEG of each of pageNumbers, which count from 1.
func RenderPages(ctx context.Context, file []byte, pageNumbers []int) ([][]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, extractionTimeout)
	defer cancel()
	var images [][]byte
	err := withPDF(ctx, file, func(pdf pdfFile) error {
		for _, pageNumber := range pageNumbers {
			rendered, err := pdf.instance.RenderPageInPixels(&requests.RenderPageInPixels{
				Page: pdf.getPage(pageNumber - 1), Width: renderEdge, Height: renderEdge, ImageFormat: requests.RenderImageFormatGrayscale,
			})
			if err != nil {
				return err
			}
			var encoded bytes.Buffer
			err = jpeg.Encode(&encoded, rendered.Result.RenderedImage, &jpeg.Options{Quality: renderQuality})
			rendered.Cleanup()
			if err != nil {
				return err
			}
			images = append(images, encoded.Bytes())
		}
		return nil
	})
	return images, err
}
