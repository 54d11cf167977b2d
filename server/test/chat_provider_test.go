package test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/devserver"
	"medley/server/dev/fakeprovider"
)

// runForEachProtocol runs test with a model of each chat protocol.
func runForEachProtocol(t *testing.T, test func(t *testing.T, f *fixture, request api.ChatRequest)) {
	for protocol, modelID := range map[string]string{"openai": "swift", "anthropic": "muse", "gemini": "iris"} {
		t.Run(protocol, func(t *testing.T) { test(t, newFixture(t), createModelRequest(modelID)) })
	}
}

func withCatalogChange(oldText, newText string) func(*devserver.Options) {
	return func(options *devserver.Options) {
		options.CatalogYAML = strings.Replace(options.CatalogYAML, oldText, newText, 1)
	}
}

func TestProvider_SeparatesReasoningFromText(t *testing.T) {
	runForEachProtocol(t, func(t *testing.T, f *fixture, request api.ChatRequest) {
		f.setScript(fakeprovider.Script{Reasoning: "Think first.", Text: "Then answer."})

		reply := f.createSubscriber().completeChat(request)

		assert.Equal(t, []string{"Think first.", "Then answer."}, []string{reply.Reasoning, reply.Text})
	})
}

func TestProvider_ReportsUsageWithReasoning(t *testing.T) {
	runForEachProtocol(t, func(t *testing.T, f *fixture, request api.ChatRequest) {
		f.setScript(fakeprovider.Script{Reasoning: "a b c ", Text: "d e"})

		assert.Equal(t, 5, f.createSubscriber().completeChat(request).OutputTokens)
	})
}

func TestProvider_RefusalCarriesItsReason(t *testing.T) {
	runForEachProtocol(t, func(t *testing.T, f *fixture, request api.ChatRequest) {
		f.setScript(fakeprovider.Script{Refusal: "Against the policy."})

		failure := f.createSubscriber().openChat(request).readError()

		assert.Equal(t, api.APIError{Code: api.ErrorCodeProviderRefusal, Message: "Against the policy."}, failure)
	})
}

func TestProvider_StreamWithoutFinishSignalFails(t *testing.T) {
	runForEachProtocol(t, func(t *testing.T, f *fixture, request api.ChatRequest) {
		f.setScript(fakeprovider.Script{Text: "Half", IsCutOff: true})

		assert.Equal(t, api.ErrorCodeProviderError, f.createSubscriber().openChat(request).readError().Code)
	})
}

func TestProvider_RawErrorNeverReachesTheUser(t *testing.T) {
	runForEachProtocol(t, func(t *testing.T, f *fixture, request api.ChatRequest) {
		f.setScript(fakeprovider.Script{HTTPStatus: http.StatusUnauthorized})

		failure := f.createSubscriber().openChat(request).readError()

		assert.Equal(t, api.ErrorCodeProviderError, failure.Code)
		assert.NotContains(t, failure.Message, "raw provider message")
	})
}

func TestProvider_RetriesServerErrorBeforeTheFirstDelta(t *testing.T) {
	runForEachProtocol(t, func(t *testing.T, f *fixture, request api.ChatRequest) {
		f.setResponder(func(context.Context, fakeprovider.ChatRequest) fakeprovider.Script {
			if len(f.listProviderRequests()) == 1 {
				return fakeprovider.Script{HTTPStatus: http.StatusServiceUnavailable}
			}
			return fakeprovider.Script{Text: "Recovered."}
		})

		assert.Equal(t, "Recovered.", f.createSubscriber().completeChat(request).Text)
	})
}

func TestProvider_GivesUpAfterThreeAttempts(t *testing.T) {
	runForEachProtocol(t, func(t *testing.T, f *fixture, request api.ChatRequest) {
		f.setScript(fakeprovider.Script{HTTPStatus: http.StatusInternalServerError})

		f.createSubscriber().openChat(request).readError()

		assert.Len(t, f.listProviderRequests(), 3)
	})
}

func TestProvider_DoesNotRetryWhenRetryAfterExceedsTheTimeout(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{HTTPStatus: http.StatusTooManyRequests, RetryAfter: "3600"})

	f.createGuest().openChat(createChatRequest("hello")).readError()

	assert.Len(t, f.listProviderRequests(), 1)
}

func TestProvider_TimesOutBeforeTheFirstDelta(t *testing.T) {
	f := newFixture(t, func(options *devserver.Options) { options.Timeouts.FirstDelta = 50 * time.Millisecond })
	f.setPausedScript("never sent", 0)

	assert.Equal(t, api.ErrorCodeProviderTimeout, f.createGuest().openChat(createChatRequest("hello")).readError().Code)
}

func TestProvider_TimesOutBetweenDeltas(t *testing.T) {
	f := newFixture(t, func(options *devserver.Options) { options.Timeouts.Idle = 50 * time.Millisecond })
	f.setPausedScript("one two", 1)

	assert.Equal(t, api.ErrorCodeProviderTimeout, f.createGuest().openChat(createChatRequest("hello")).readError().Code)
}

func TestProvider_AdaptsTemperatureToTheModel(t *testing.T) {
	expectedTemperatures := map[string]float64{"swift": 1.5, "iris": 1, "scout": 0, "muse": 0}
	for modelID, expectedTemperature := range expectedTemperatures {
		t.Run(modelID, func(t *testing.T) {
			f := newFixture(t)
			subscriber := f.createSubscriber()
			subscriber.updateSettings(func(settings *api.Settings) { settings.Temperature = 1.5 }).requireSuccess()

			subscriber.completeChat(createModelRequest(modelID))

			request := f.getLastProviderRequest()
			assert.Equal(t, expectedTemperature, request.Temperature)
			assert.Equal(t, expectedTemperature > 0, request.HasTemperature)
		})
	}
}

func TestSearchModel_ReturnsEachWebSourceOnce(t *testing.T) {
	source := api.Source{URL: "https://rail.example/night", Title: "Night trains"}
	for _, providerID := range []string{"openai", "gemini"} {
		t.Run(providerID, func(t *testing.T) {
			f := newFixture(t, withCatalogChange("openai\n    providerModel: fake-search", providerID+"\n    providerModel: fake-search"))
			f.setScript(fakeprovider.Script{Text: "Three routes.", Sources: []api.Source{source, source, {URL: "javascript:alert(1)"}}})

			reply := f.createGuest().completeChat(createModelRequest("scout"))

			assert.Equal(t, []api.Source{source}, reply.Sources)
		})
	}
}

func TestTitleModel_ImprovesTheTitleFreeOfCharge(t *testing.T) {
	f := newFixture(t, withCatalogChange("models:\n", "titleModelId: spark\nmodels:\n"))
	f.setScript(fakeprovider.Script{Text: `"A friendly greeting."`})
	guest := f.createGuest()

	guest.completeChat(createChatRequest("hello"))
	f.Chat.WaitForReplies()

	require.Equal(t, "A friendly greeting", guest.listConversations()[0].Title)
	assert.Equal(t, 49, guest.getBalance())
}
