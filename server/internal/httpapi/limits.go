package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"medley/server/internal/ratelimit"
)

// pairingPollFactor multiplies AuthRequestsPerMinute to give the limit of pairingPollRoute.
const pairingPollFactor = 10

var documentRateRule = ratelimit.Rule{Name: "documents per user", Count: 120, Period: time.Hour}

// rateRulesByRoute limit the routes that use storage or much work and cost no credits.
var rateRulesByRoute = map[string]ratelimit.Rule{
	"POST /uploads":                     {Name: "uploads per user", Count: 300, Period: time.Hour},
	"POST /documents":                   documentRateRule,
	"POST /tools/runs/{id}/attachments": documentRateRule,
	"GET /account/export":               {Name: "account exports per user", Count: 10, Period: time.Hour},
}

// concurrencyRules bound a resource that a request holds until it ends.
type concurrencyRules struct{ perUser, perProcess ratelimit.ConcurrencyRule }

var fileConcurrencyRules = concurrencyRules{
	perUser:    ratelimit.ConcurrencyRule{Name: "concurrent file uploads per user", Count: 8},
	perProcess: ratelimit.ConcurrencyRule{Name: "concurrent file uploads", Count: 64},
}

// concurrencyRulesByRoute cover an upload, which is held in memory, and an export, which holds a
// database connection and then a temporary file.
var concurrencyRulesByRoute = map[string]concurrencyRules{
	"POST /uploads":   fileConcurrencyRules,
	"POST /documents": fileConcurrencyRules,
	"GET /account/export": {
		perUser:    ratelimit.ConcurrencyRule{Name: "concurrent account exports per user", Count: 2},
		perProcess: ratelimit.ConcurrencyRule{Name: "concurrent account exports", Count: 4},
	},
}

// getAuthRule counts pairing polls separately, so that a waiting watch cannot block sign-ins from its address.
func (s *Server) getAuthRule(route string) ratelimit.Rule {
	if route == pairingPollRoute {
		return ratelimit.Rule{Name: "pairing polls per address", Count: s.Config.AuthRequestsPerMinute * pairingPollFactor, Period: time.Minute}
	}
	return ratelimit.Rule{Name: "auth requests per address", Count: s.Config.AuthRequestsPerMinute, Period: time.Minute}
}

func (s *Server) checkUserRates(ctx context.Context, route string, userID uuid.UUID) error {
	rule := ratelimit.Rule{Name: "requests per user", Count: s.Config.UserRequestsPerMinute, Period: time.Minute}
	if err := s.Limiter.Check(ctx, rule, userID.String()); err != nil {
		return err
	}
	return s.Limiter.Check(ctx, rateRulesByRoute[route], userID.String())
}

// limitConcurrency is the middleware that refuses a caller with too many unfinished requests.
func (s *Server) limitConcurrency(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		for rule, key := range s.listConcurrencyKeys(r) {
			release, err := s.concurrency.Acquire(rule, key)
			if err != nil {
				WriteError(w, r, err)
				return
			}
			defer release()
		}
		next.ServeHTTP(w, r)
	})
}

// listConcurrencyKeys returns the rules that apply to r, each with the key that it counts.
func (s *Server) listConcurrencyKeys(r *http.Request) map[ratelimit.ConcurrencyRule]string {
	route := getRoute(r)
	if publicRoutes[route] {
		rule := ratelimit.ConcurrencyRule{Name: "concurrent requests per address", Count: s.Config.AddressConcurrentRequests}
		return map[ratelimit.ConcurrencyRule]string{rule: getClientAddress(r)}
	}
	userKey := GetUserID(r).String()
	rule := ratelimit.ConcurrencyRule{Name: "concurrent requests per user", Count: s.Config.UserConcurrentRequests}
	keys := map[ratelimit.ConcurrencyRule]string{rule: userKey}
	if rules, ok := concurrencyRulesByRoute[route]; ok {
		keys[rules.perUser], keys[rules.perProcess] = userKey, ""
	}
	return keys
}
