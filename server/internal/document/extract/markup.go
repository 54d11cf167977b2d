package extract

import (
	"context"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

const maxMarkupDepth = 200

// skippedElements hold no text of the final document: deleted revisions, the duplicate of a text
// box for old readers, tab stop definitions and pronunciation guides.
var skippedElements = []string{"del", "moveFrom", "Fallback", "pPr", "lstStyle", "rt"}

// markupReader reads WordprocessingML and DrawingML, which name text, paragraphs and tables alike.
type markupReader struct {
	decoder *xml.Decoder
	budget  *characterBudget
}

// readMarkupText returns the paragraphs of a part, separated by blank lines. A table row is one
// line with tabs between its cells.
func readMarkupText(ctx context.Context, decoder *xml.Decoder, budget *characterBudget) (string, error) {
	content, err := markupReader{decoder: decoder, budget: budget}.readChildren(ctx, 0)
	if !errors.Is(err, io.EOF) {
		return "", err
	}
	return strings.Join(content.blocks, "\n\n"), nil
}

// markupContent is the text inside an element: the runs of the current paragraph, and whole
// paragraphs, cells or rows.
type markupContent struct {
	runs   []string
	blocks []string
}

// readChildren reads to the end of the current element, or to io.EOF at depth 0.
func (r markupReader) readChildren(ctx context.Context, depth int) (markupContent, error) {
	var content markupContent
	if depth > maxMarkupDepth {
		return content, fmt.Errorf("elements are nested more than %d deep", maxMarkupDepth)
	}
	for ctx.Err() == nil {
		token, err := r.decoder.Token()
		if err != nil {
			return content, err
		}
		switch element := token.(type) {
		case xml.EndElement:
			return content, nil
		case xml.StartElement:
			child, err := r.readElement(ctx, element, depth+1)
			if err != nil {
				return content, err
			}
			content.runs = append(content.runs, child.runs...)
			content.blocks = append(content.blocks, child.blocks...)
		}
	}
	return content, ctx.Err()
}

func (r markupReader) readElement(ctx context.Context, element xml.StartElement, depth int) (markupContent, error) {
	name := element.Name.Local
	if slices.Contains(skippedElements, name) || isSlideNumber(element) {
		return markupContent{}, r.decoder.Skip()
	}
	if name == "t" {
		var text string
		if err := r.decoder.DecodeElement(&text, &element); err != nil {
			return markupContent{}, err
		}
		return r.createRun(text)
	}
	content, err := r.readChildren(ctx, depth)
	if err != nil {
		return content, err
	}
	switch name {
	case "tab", "ptab":
		return r.createRun("\t")
	case "br", "cr":
		return r.createRun("\n")
	case "noBreakHyphen":
		return r.createRun("-")
	case "p":
		// The blocks inside a paragraph are its text boxes, which follow it.
		return markupContent{blocks: append(createBlock(content.runs, ""), content.blocks...)}, nil
	case "tc":
		return markupContent{blocks: []string{strings.Join(content.blocks, " ")}}, nil
	case "tr":
		return markupContent{blocks: createBlock(content.blocks, "\t")}, nil
	case "tbl":
		return markupContent{blocks: createBlock(content.blocks, "\n")}, nil
	default:
		return content, nil
	}
}

func (r markupReader) createRun(text string) (markupContent, error) {
	if text == "" {
		return markupContent{}, nil
	}
	return markupContent{runs: []string{text}}, r.budget.addText(text)
}

// createBlock returns the joined parts as one block, or no block if they are blank.
func createBlock(parts []string, separator string) []string {
	text := strings.Join(parts, separator)
	if strings.TrimSpace(text) == "" {
		return nil
	}
	return []string{text}
}

func isSlideNumber(element xml.StartElement) bool {
	return element.Name.Local == "fld" && slices.Contains(element.Attr, xml.Attr{Name: xml.Name{Local: "type"}, Value: "slidenum"})
}
