package texttool

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/completion"
	"medley/server/internal/document"
)

// chatPromptTokens is the context that a chat needs besides its attachments, for instructions and a prompt.
const chatPromptTokens = 2500

// CreateAttachments stores the source and the result of a run as documents that a prompt can attach.
// It omits a source that would not fit the context of the run's model.
func (s *Service) CreateAttachments(ctx context.Context, userID, id uuid.UUID, request api.ToolAttachmentsRequest) (api.ToolAttachments, error) {
	var inputText, modelID string
	err := s.Pool.QueryRow(ctx, `SELECT input_text, model_id FROM tool_runs WHERE id = $1 AND user_id = $2`, id, userID).Scan(&inputText, &modelID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.ToolAttachments{}, apperror.NewNotFound("tool run", id)
	}
	if err != nil {
		return api.ToolAttachments{}, fmt.Errorf("read input_text: %w", err)
	}

	source := document.Document{ID: uuid.New(), Format: api.DocumentFormatTxt, FileName: request.SourceName, Text: inputText}
	result := document.Document{ID: uuid.New(), Format: api.DocumentFormatTxt, FileName: request.ResultName, Text: request.ResultText}
	attachments := api.ToolAttachments{IsSourceOmitted: s.exceedsContext(modelID, source.Text+result.Text)}
	documents := []document.Document{source, result}
	if attachments.IsSourceOmitted {
		documents = []document.Document{result}
	}
	for _, attached := range documents {
		if err := document.InsertDocument(ctx, s.Pool, userID, attached); err != nil {
			return api.ToolAttachments{}, err
		}
		attachments.Items = append(attachments.Items,
			api.ToolAttachment{ID: attached.ID, FileName: attached.FileName, ByteCount: len(attached.Text)})
	}
	return attachments, nil
}

// exceedsContext is false for a model that has left the catalog, because the chat then uses another.
func (s *Service) exceedsContext(modelID, text string) bool {
	model, err := s.Catalog.GetChatModel(modelID)
	return err == nil && completion.EstimateTokens(text) > model.ContextTokens-model.MaxOutputTokens-chatPromptTokens
}
