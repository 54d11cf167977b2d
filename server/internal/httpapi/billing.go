package httpapi

import (
	"net/http"

	"medley/server/api"
	"medley/server/internal/billing"
)

// ListProducts implements api.ServerInterface.
func (s *Server) ListProducts(w http.ResponseWriter, r *http.Request) {
	WriteResult(w, r, api.ProductList{Items: billing.ListProducts()}, nil)
}

// RedeemReceipt implements api.ServerInterface.
func (s *Server) RedeemReceipt(w http.ResponseWriter, r *http.Request) {
	request, ok := ReadJSON[api.PurchaseRequest](w, r)
	if !ok {
		return
	}
	if err := s.Billing.RedeemReceipt(r.Context(), GetUserID(r), request); err != nil {
		WriteError(w, r, err)
		return
	}
	s.GetAccount(w, r)
}
