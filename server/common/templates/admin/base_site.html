{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
{{ block.super }}
<link rel="stylesheet" href="{% static 'common/admin.css' %}">
<link rel="icon" href="{% static 'common/mark.svg' %}">
{% endblock %}
