// Package catalog holds the operator's models and the interfaces that their providers implement.
package catalog

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"slices"

	"github.com/go-playground/validator/v10"
	"go.yaml.in/yaml/v3"

	"medley/server/api"
	"medley/server/internal/apperror"
)

// Provider is one account at a model vendor, or a local model server.
type Provider struct {
	ID        string `yaml:"id" validate:"required"`
	Protocol  string `yaml:"protocol" validate:"oneof=openai anthropic gemini elevenlabs"`
	BaseURL   string `yaml:"baseUrl" validate:"http_url"`
	APIKeyEnv string `yaml:"apiKeyEnv"`
}

// Model is one entry of the catalog.
type Model struct {
	ID            string          `yaml:"id" validate:"required"`
	Kind          api.ModelKind   `yaml:"kind" validate:"oneof=chat search image video music sfx"`
	DisplayName   string          `yaml:"displayName" validate:"required"`
	Description   Translations    `yaml:"description"`
	Avatar        api.ModelAvatar `yaml:"avatar" validate:"omitempty,oneof=bolt brain eye globe feather sparkle"`
	ProviderID    string          `yaml:"providerId" validate:"required"`
	ProviderModel string          `yaml:"providerModel" validate:"required"`
	Tier          api.ModelTier   `yaml:"tier" validate:"oneof=free paid"`

	CostPer1kTokens     int     `yaml:"costPer1kTokens" validate:"min=0,required_if=Kind chat,required_if=Kind search"`
	ContextTokens       int     `yaml:"contextTokens" validate:"required_with=CostPer1kTokens,omitempty,gtfield=MaxOutputTokens"`
	MaxOutputTokens     int     `yaml:"maxOutputTokens" validate:"min=0,required_with=CostPer1kTokens"`
	ReservedInputTokens int     `yaml:"reservedInputTokens" validate:"min=0"`
	MaxTemperature      float64 `yaml:"maxTemperature" validate:"min=0"`
	SupportsVision      bool    `yaml:"supportsVision"`
	SupportsReasoning   bool    `yaml:"supportsReasoning"`
	UsesMaxTokensField  bool    `yaml:"usesMaxTokensField"`

	CostPerJob        int `yaml:"costPerJob" validate:"min=0,required_if=Kind image,required_if=Kind video,required_if=Kind music,required_if=Kind sfx"`
	CostPeriodSeconds int `yaml:"costPeriodSeconds" validate:"min=0"`
	JobTimeoutSeconds int `yaml:"jobTimeoutSeconds" validate:"min=0,max=1500"`

	// Adapter implements the provider interface of Kind, such as ChatAdapter.
	Adapter any `yaml:"-"`
}

// Translations maps a language code to text.
type Translations map[string]string

// Catalog is the validated content of the catalog file.
type Catalog struct {
	Providers    []Provider `yaml:"providers" validate:"unique=ID,dive"`
	Models       []Model    `yaml:"models" validate:"unique=ID,dive"`
	TitleModelID string     `yaml:"titleModelId"`
}

// Parse validates a catalog file and gives each model the adapter of its provider.
func Parse(content []byte, createAdapter func(Provider) (any, error)) (*Catalog, error) {
	var catalog Catalog
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	if err := decoder.Decode(&catalog); err != nil {
		return nil, fmt.Errorf("parse catalog: %w", err)
	}
	if err := validator.New().Struct(catalog); err != nil {
		return nil, fmt.Errorf("validate catalog: %w", err)
	}
	if err := catalog.attachAdapters(createAdapter); err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(catalog.Models, isFreeChatModel) {
		return nil, errors.New("catalog must have a model with kind chat and tier free")
	}
	if catalog.TitleModelID != "" {
		if _, err := catalog.GetModel(catalog.TitleModelID, api.ModelKindChat); err != nil {
			return nil, fmt.Errorf("titleModelId: %w", err)
		}
	}
	return &catalog, nil
}

func (c *Catalog) attachAdapters(createAdapter func(Provider) (any, error)) error {
	adapters := make(map[string]any)
	for _, provider := range c.Providers {
		adapter, err := createAdapter(provider)
		if err != nil {
			return fmt.Errorf("provider %q: %w", provider.ID, err)
		}
		adapters[provider.ID] = adapter
	}
	for index := range c.Models {
		model := &c.Models[index]
		model.Adapter = adapters[model.ProviderID]
		if model.Adapter == nil {
			return fmt.Errorf("model %q: providerId %q is not in providers", model.ID, model.ProviderID)
		}
		if !supportsKind(model.Adapter, model.Kind) {
			return fmt.Errorf("model %q: the protocol of provider %q does not support kind %s", model.ID, model.ProviderID, model.Kind)
		}
	}
	return nil
}

// GetModel returns the model with id, which must have one of kinds.
func (c *Catalog) GetModel(id string, kinds ...api.ModelKind) (Model, error) {
	for _, model := range c.Models {
		if model.ID == id && slices.Contains(kinds, model.Kind) {
			return model, nil
		}
	}
	return Model{}, apperror.NewInvalidRequest("modelId %q is not a model of kind %v", id, kinds)
}

// GetChatModel returns the chat or search model with id.
func (c *Catalog) GetChatModel(id string) (Model, error) {
	return c.GetModel(id, api.ModelKindChat, api.ModelKindSearch)
}

// GetDefaultModel returns the first free chat model.
func (c *Catalog) GetDefaultModel() Model {
	return c.Models[slices.IndexFunc(c.Models, isFreeChatModel)]
}

// ListModels returns what clients may know of each model.
func (c *Catalog) ListModels() []api.ModelInfo {
	infos := make([]api.ModelInfo, len(c.Models))
	for index, model := range c.Models {
		infos[index] = api.ModelInfo{
			ID:                  model.ID,
			Kind:                model.Kind,
			DisplayName:         model.DisplayName,
			Description:         model.Description,
			Avatar:              cmp.Or(model.Avatar, api.ModelAvatarSparkle),
			Tier:                model.Tier,
			SupportsVision:      model.SupportsVision,
			SupportsReasoning:   model.SupportsReasoning,
			CostPer1KTokens:     model.CostPer1kTokens,
			ReservedInputTokens: model.ReservedInputTokens,
			CostPerJob:          model.CostPerJob,
			CostPeriodSeconds:   model.CostPeriodSeconds,
			MaxPromptLength:     model.getMaxPromptLength(),
			MaxSampleSeconds:    model.getMaxSampleSeconds(),
		}
	}
	return infos
}

// CheckPlan returns plan_required unless plan may use the model.
func (m Model) CheckPlan(plan api.Plan) error {
	if m.Tier == api.ModelTierPaid && plan == api.PlanFree {
		return apperror.New(api.ErrorCodePlanRequired, "model %q requires plan plus or pro", m.ID)
	}
	return nil
}

func isFreeChatModel(model Model) bool {
	return model.Kind == api.ModelKindChat && model.Tier == api.ModelTierFree
}
