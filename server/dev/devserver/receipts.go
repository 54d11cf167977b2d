package devserver

import (
	"cmp"
	"net/http"
	"time"

	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/dev/standin"
	"medley/server/internal/apperror"
	"medley/server/internal/billing"
	"medley/server/internal/httpapi"
)

const subscriptionPeriod = 30 * 24 * time.Hour

type receiptRequest struct {
	ProductID string `json:"productId" validate:"required"`
	// SubscriptionID defaults to one subscription per user.
	SubscriptionID string `json:"subscriptionId"`
}

// IssuedReceipt is the response of POST /dev/receipts.
type IssuedReceipt struct {
	Receipt        string    `json:"receipt"`
	SubscriptionID string    `json:"subscriptionId,omitzero"`
	PeriodEndsAt   time.Time `json:"periodEndsAt,omitzero"`
}

func (s *Server) issueReceipt(w http.ResponseWriter, r *http.Request) {
	request, ok := httpapi.ReadJSON[receiptRequest](w, r)
	if !ok {
		return
	}
	product, ok := billing.FindProduct(request.ProductID)
	if !ok {
		httpapi.WriteError(w, r, apperror.NewInvalidRequest("productId %q is not in GET /products", request.ProductID))
		return
	}
	claims := billing.ReceiptClaims{UserID: httpapi.GetUserID(r), ProductID: product.ID, TransactionID: uuid.NewString()}
	if product.Kind == api.ProductKindSubscription {
		claims.SubscriptionID = cmp.Or(request.SubscriptionID, "subscription-"+claims.UserID.String())
		claims.PeriodEndsAt = s.now().UTC().Add(subscriptionPeriod)
	}
	receipt, err := standin.SignReceipt(claims)
	httpapi.WriteResult(w, r, IssuedReceipt{Receipt: receipt, SubscriptionID: claims.SubscriptionID, PeriodEndsAt: claims.PeriodEndsAt}, err)
}
