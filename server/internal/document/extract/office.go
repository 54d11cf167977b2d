package extract

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/xml"
	"fmt"
	"path"
	"slices"
	"strings"

	"golang.org/x/net/html/charset"

	"medley/server/api"
	"medley/server/internal/apperror"
)

const maxExpandedBytes = 128 << 20

// officePackage is an Open Packaging Conventions archive.
type officePackage struct {
	// parts is keyed by lower-case name, because part names are case-insensitive.
	parts  map[string]*zip.File
	budget characterBudget
}

// relationship links a part to another. Target is the resolved part name.
type relationship struct {
	ID     string `xml:"Id,attr"`
	Type   string `xml:"Type,attr"`
	Target string `xml:"Target,attr"`
}

func readOfficeFile(ctx context.Context, file []byte) (Content, error) {
	content, err := readPackage(ctx, file)
	if err != nil {
		return Content{}, newCorruptError("Office", err)
	}
	return content, nil
}

func readPackage(ctx context.Context, file []byte) (Content, error) {
	archive, err := openPackage(file)
	if err != nil {
		return Content{}, err
	}
	mainParts, err := archive.listRelationships("", "officeDocument")
	if err != nil {
		return Content{}, err
	}
	if len(mainParts) == 0 {
		return Content{}, newUnsupportedError("application/zip")
	}
	mainPart := mainParts[0].Target
	rootName, err := archive.readRootName(mainPart)
	if err != nil {
		return Content{}, err
	}
	switch rootName {
	case "document":
		text, err := archive.readPartWithRelated(ctx, mainPart, "diagramData", "footnotes", "endnotes", "header", "footer")
		return Content{Format: api.DocumentFormatDocx, Pages: []string{text}}, err
	case "presentation":
		slides, err := archive.readSlides(ctx, mainPart)
		return Content{Format: api.DocumentFormatPptx, Pages: slides}, err
	case "workbook":
		sheets, err := readSheets(ctx, file)
		return Content{Format: api.DocumentFormatXlsx, Pages: sheets}, err
	default:
		return Content{}, newUnsupportedError("application/zip")
	}
}

// openPackage checks the declared sizes, which archive/zip enforces while it reads.
func openPackage(file []byte) (*officePackage, error) {
	reader, err := zip.NewReader(bytes.NewReader(file), int64(len(file)))
	if err != nil {
		return nil, err
	}
	archive := &officePackage{parts: make(map[string]*zip.File)}
	remainingBytes := uint64(maxExpandedBytes)
	for _, part := range reader.File {
		if part.UncompressedSize64 > remainingBytes {
			return nil, apperror.New(api.ErrorCodePayloadTooLarge, "archive must expand to at most %d MB", maxExpandedBytes>>20)
		}
		remainingBytes -= part.UncompressedSize64
		archive.parts[strings.ToLower(strings.ReplaceAll(part.Name, `\`, "/"))] = part
	}
	return archive, nil
}

func (p *officePackage) findPart(name string) *zip.File {
	return p.parts[strings.ToLower(name)]
}

func (p *officePackage) decodePart(name string, decode func(*xml.Decoder) error) error {
	part := p.findPart(name)
	if part == nil {
		return fmt.Errorf("part %q is missing", name)
	}
	reader, err := part.Open()
	if err != nil {
		return err
	}
	defer reader.Close()
	decoder := xml.NewDecoder(reader)
	decoder.CharsetReader = charset.NewReaderLabel
	return decode(decoder)
}

func (p *officePackage) readRootName(name string) (rootName string, err error) {
	err = p.decodePart(name, func(decoder *xml.Decoder) error {
		for {
			token, err := decoder.Token()
			if err != nil {
				return err
			}
			if element, ok := token.(xml.StartElement); ok {
				rootName = element.Name.Local
				return nil
			}
		}
	})
	return rootName, err
}

// listRelationships returns the links from partName that have one of typeNames, in the order of typeNames.
func (p *officePackage) listRelationships(partName string, typeNames ...string) ([]relationship, error) {
	directory, baseName := path.Split(partName)
	listName := directory + "_rels/" + baseName + ".rels"
	if p.findPart(listName) == nil {
		return nil, nil
	}
	var list struct{ Relationship []relationship }
	if err := p.decodePart(listName, func(decoder *xml.Decoder) error { return decoder.Decode(&list) }); err != nil {
		return nil, err
	}
	var links []relationship
	for _, typeName := range typeNames {
		for _, link := range list.Relationship {
			if path.Base(link.Type) != typeName {
				continue
			}
			if !path.IsAbs(link.Target) {
				link.Target = path.Join("/", directory, link.Target)
			}
			link.Target = link.Target[1:]
			links = append(links, link)
		}
	}
	return links, nil
}

// readPartWithRelated returns the text of partName, then that of its related parts of typeNames.
func (p *officePackage) readPartWithRelated(ctx context.Context, partName string, typeNames ...string) (string, error) {
	links, err := p.listRelationships(partName, typeNames...)
	if err != nil {
		return "", err
	}
	var texts []string
	for _, link := range slices.Insert(links, 0, relationship{Target: partName}) {
		err := p.decodePart(link.Target, func(decoder *xml.Decoder) error {
			text, err := readMarkupText(ctx, decoder, &p.budget)
			// The first, odd and even pages often repeat one header.
			if text != "" && !slices.Contains(texts, text) {
				texts = append(texts, text)
			}
			return err
		})
		if err != nil {
			return "", err
		}
	}
	return strings.Join(texts, "\n\n"), nil
}

// readSlides returns each slide with its notes, in the order of the presentation's slide list.
func (p *officePackage) readSlides(ctx context.Context, presentationPart string) ([]string, error) {
	var presentation struct {
		Slides []struct {
			Attributes []xml.Attr `xml:",any,attr"`
		} `xml:"sldIdLst>sldId"`
	}
	err := p.decodePart(presentationPart, func(decoder *xml.Decoder) error { return decoder.Decode(&presentation) })
	if err != nil {
		return nil, err
	}
	links, err := p.listRelationships(presentationPart, "slide")
	if err != nil {
		return nil, err
	}
	partByID := make(map[string]string)
	for _, link := range links {
		partByID[link.ID] = link.Target
	}
	slides := make([]string, len(presentation.Slides))
	for index, slide := range presentation.Slides {
		// The relationship's id has a namespace, which differs in Strict files; the slide's own id has none.
		idIndex := slices.IndexFunc(slide.Attributes, func(attribute xml.Attr) bool {
			return attribute.Name.Local == "id" && attribute.Name.Space != ""
		})
		if idIndex < 0 {
			return nil, fmt.Errorf("slide %d has no relationship id", index+1)
		}
		slides[index], err = p.readPartWithRelated(ctx, partByID[slide.Attributes[idIndex].Value], "diagramData", "notesSlide")
		if err != nil {
			return nil, err
		}
	}
	return slides, nil
}
