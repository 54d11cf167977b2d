package extract

import (
	"bytes"
	"image/jpeg"
	"runtime"
	"strings"
	"sync/atomic"
	"unicode"
	"unicode/utf8"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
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

// pageQueue hands each page of a PDF to one of the instances that read it.
type pageQueue struct {
	pages      []pdfPage
	takenCount atomic.Int64
	budget     characterBudget
}

// readPDF divides the pages between several instances, because one instance uses one core.
func readPDF(file []byte) (Content, error) {
	var queue pageQueue
	var group errgroup.Group
	group.Go(func() error {
		return withPDF(file, func(pdf pdfFile) error {
			pageCount, err := pdf.countPages()
			if err != nil {
				return err
			}
			queue.pages = make([]pdfPage, pageCount)
			for range min(pageCount/minPagesPerInstance, runtime.GOMAXPROCS(0)-1) {
				group.Go(func() error { return withPDF(file, queue.readPages) })
			}
			return queue.readPages(pdf)
		})
	})
	if err := group.Wait(); err != nil {
		return Content{}, err
	}

	content := Content{Format: api.DocumentFormatPdf}
	for index, page := range queue.pages {
		content.Pages = append(content.Pages, page.text)
		if page.isScanned {
			content.ScannedPages = append(content.ScannedPages, index+1)
		}
	}
	return content, nil
}

// readPages reads pages from pdf until none is left.
func (q *pageQueue) readPages(pdf pdfFile) error {
	var previousPage references.FPDF_PAGE
	for {
		index := int(q.takenCount.Add(1)) - 1
		if index >= len(q.pages) {
			return nil
		}
		loaded, err := pdf.instance.FPDF_LoadPage(&requests.FPDF_LoadPage{Document: pdf.document, Index: index})
		if err != nil {
			return err
		}
		// PDFium frees a font with the last open page that uses it, so closing earlier would parse it again.
		if previousPage != "" {
			if _, err := pdf.instance.FPDF_ClosePage(&requests.FPDF_ClosePage{Page: previousPage}); err != nil {
				return err
			}
		}
		previousPage = loaded.Page
		if q.pages[index], err = pdf.readPage(requests.Page{ByReference: &loaded.Page}, &q.budget); err != nil {
			return err
		}
	}
}

func (f pdfFile) countPages() (int, error) {
	count, err := f.instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: f.document})
	if err != nil {
		return 0, err
	}
	if count.PageCount > maxPageCount {
		return 0, apperror.New(api.ErrorCodePayloadTooLarge, "PDF must have at most %d pages, got %d", maxPageCount, count.PageCount)
	}
	return count.PageCount, nil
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
	composedText, err := f.composeAccents(loaded.TextPage, text.Text)
	if err != nil {
		return "", err
	}
	_, err = f.instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: loaded.TextPage})
	return strings.TrimSpace(strings.ReplaceAll(composedText, "\r\n", "\n")), err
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

func renderPages(file []byte, pageNumbers []int) ([][]byte, error) {
	var images [][]byte
	err := withPDF(file, func(pdf pdfFile) error {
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
