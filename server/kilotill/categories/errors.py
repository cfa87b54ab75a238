from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class DuplicateCategoryNameError(AppError):
    code = "duplicate_category_name"
    field = "name"
    user_message = Translation(
        en="You already have a category called {name}.",
        es="Ya tienes una categoría llamada {name}.",
    )


class CategoryNotEmptyError(AppError):
    code = "category_not_empty"
    user_message = Translation(
        en="{name} still has items. Move them to another category first, archived ones too.",
        es="{name} aún tiene artículos. Muévelos antes a otra categoría, también los archivados.",
    )


class CategoryOrderOutdatedError(AppError):
    code = "category_order_outdated"
    field = "categoryIds"
    user_message = Translation(
        en="The categories have changed since you opened them. Try again.",
        es="Las categorías han cambiado desde que las abriste. Inténtalo de nuevo.",
    )


class TooManyCategoriesError(AppError):
    code = "too_many_categories"
    field = "name"
    user_message = Translation(
        en="You can have up to {limit} categories.", es="Puedes tener hasta {limit} categorías."
    )
