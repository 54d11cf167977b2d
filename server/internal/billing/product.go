package billing

import (
	"slices"

	"medley/server/api"
)

var products = []api.Product{
	{ID: "plus_monthly", Kind: api.ProductKindSubscription, Credits: 1500, Plan: api.PlanPlus},
	{ID: "pro_monthly", Kind: api.ProductKindSubscription, Credits: 5000, Plan: api.PlanPro},
	{ID: "credits_200", Kind: api.ProductKindConsumable, Credits: 200},
	{ID: "credits_600", Kind: api.ProductKindConsumable, Credits: 600},
	{ID: "credits_1400", Kind: api.ProductKindConsumable, Credits: 1400},
}

// ListProducts returns the plans and then the packs, each in ascending order of credits.
func ListProducts() []api.Product {
	return slices.Clone(products)
}

// FindProduct returns the product with productID, if there is one.
func FindProduct(productID string) (api.Product, bool) {
	for _, product := range products {
		if product.ID == productID {
			return product, true
		}
	}
	return api.Product{}, false
}
