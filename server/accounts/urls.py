from django.urls import path

from accounts.views import AccountView, RequestCodeView, SignOutView, VerifyCodeView

urlpatterns = [
    path("auth/request-code", RequestCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/signout", SignOutView.as_view()),
    path("account", AccountView.as_view()),
]
