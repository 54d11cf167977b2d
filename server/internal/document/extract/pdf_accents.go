package extract

import (
	"strings"
	"unicode"

	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/responses"
	"golang.org/x/text/unicode/norm"
)

// combiningMarks maps each spacing accent to its combining form.
var combiningMarks = map[rune]rune{
	'`': '\u0300', '´': '\u0301', 'ˆ': '\u0302', '˜': '\u0303', '¯': '\u0304', '˘': '\u0306', '˙': '\u0307',
	'¨': '\u0308', '˚': '\u030A', '˝': '\u030B', 'ˇ': '\u030C', '¸': '\u0327',
}

// composeAccents joins each accent with the next letter if it is drawn on that letter, which is how
// TeX writes "ö". An accent beside a letter, as in "it´s", stays.
func (f pdfFile) composeAccents(textPage references.FPDF_TEXTPAGE, text string) (string, error) {
	characters := []rune(text)
	var composed strings.Builder
	for index := 0; index < len(characters); index++ {
		mark, isAccent := combiningMarks[characters[index]]
		if isAccent && index+1 < len(characters) && unicode.IsLetter(characters[index+1]) {
			isOnLetter, err := f.isDrawnOnNextCharacter(textPage, index)
			if err != nil {
				return "", err
			}
			if isOnLetter {
				index++
				letter := strings.Replace(string(characters[index]), "ı", "i", 1) // TeX accents a dotless i.
				composed.WriteString(norm.NFC.String(letter + string(mark)))
				continue
			}
		}
		composed.WriteRune(characters[index])
	}
	return composed.String(), nil
}

func (f pdfFile) isDrawnOnNextCharacter(textPage references.FPDF_TEXTPAGE, textIndex int) (bool, error) {
	accentBox, err := f.getCharacterBox(textPage, textIndex)
	if err != nil {
		return false, err
	}
	letterBox, err := f.getCharacterBox(textPage, textIndex+1)
	if err != nil {
		return false, err
	}
	accentCenter := (accentBox.Left + accentBox.Right) / 2
	return letterBox.Left < accentCenter && accentCenter < letterBox.Right, nil
}

func (f pdfFile) getCharacterBox(textPage references.FPDF_TEXTPAGE, textIndex int) (*responses.FPDFText_GetCharBox, error) {
	character, err := f.instance.FPDFText_GetCharIndexFromTextIndex(&requests.FPDFText_GetCharIndexFromTextIndex{TextPage: textPage, NTextIndex: textIndex})
	if err != nil {
		return nil, err
	}
	return f.instance.FPDFText_GetCharBox(&requests.FPDFText_GetCharBox{TextPage: textPage, Index: character.CharIndex})
}
